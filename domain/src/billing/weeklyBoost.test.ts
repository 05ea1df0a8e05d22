import { describe, expect, test } from 'vitest';
import type { Entitlement } from '../model/billing';
import { DAY_MS } from '../time';
import { getNextWeeklyBoostTime, hasWeeklyBoost } from './weeklyBoost';

const entitlement: Entitlement = {
  userId: 'sam',
  subscribed: true,
  productId: 'daylit.plus.monthly',
  startedAt: DAY_MS,
  expiresAt: 31 * DAY_MS,
  willRenew: true,
  lastWeeklyBoostAt: 7 * DAY_MS,
};

describe('hasWeeklyBoost', () => {
  test('is false until the window in which it was used ends', () => {
    expect(hasWeeklyBoost(entitlement, 8 * DAY_MS - 1)).toBe(false);
  });

  test('is true from the start of the next window', () => {
    expect(hasWeeklyBoost(entitlement, 8 * DAY_MS)).toBe(true);
  });

  test('is false once the subscription has expired', () => {
    expect(hasWeeklyBoost(entitlement, entitlement.expiresAt)).toBe(false);
  });
});

describe('getNextWeeklyBoostTime', () => {
  test('counts from the start of the subscription', () => {
    expect(getNextWeeklyBoostTime(entitlement, 10 * DAY_MS)).toBe(15 * DAY_MS);
  });

  test('is null when a cancelled subscription ends first', () => {
    expect(getNextWeeklyBoostTime({ ...entitlement, willRenew: false }, 30 * DAY_MS)).toBeNull();
  });
});
