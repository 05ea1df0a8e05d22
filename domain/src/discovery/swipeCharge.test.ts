import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../time';
import { getDailyAllowance } from './allowances';
import { chargeSwipe, createBalance } from './swipeCharge';

const NOON = Date.parse('2027-01-08T12:00:00Z');
const MIDNIGHT = Date.parse('2027-01-09T00:00:00Z');

function chargeBalance(balanceOverrides, inputOverrides = {}) {
  const balance = { ...createBalance('member', 'Europe/Lisbon', NOON), ...balanceOverrides };
  const input = {
    kind: 'like',
    isSubscriber: false,
    earnedLevelSum: 0,
    timeZone: 'Europe/Lisbon',
    now: NOON,
  };
  return chargeSwipe(balance, { ...input, ...inputOverrides }).balance;
}

test.each([
  [0, { likes: 25, superLikes: 1 }],
  [9, { likes: 70, superLikes: 10 }],
])('%i earned levels allow %j', (earnedLevelSum, expectedAllowance) => {
  expect(getDailyAllowance(earnedLevelSum)).toEqual(expectedAllowance);
});

test('the 26th like is refused until midnight', () => {
  expect(() => chargeBalance({ likesToday: 25 }, { now: MIDNIGHT - 1 })).toThrow('noLikesLeft');
});

test('the count resets at midnight', () => {
  expect(chargeBalance({ likesToday: 25 }, { now: MIDNIGHT })).toMatchObject({
    likesToday: 1,
    likesResetAt: MIDNIGHT + DAY_MS,
  });
});

test("a subscriber's like is not counted", () => {
  expect(chargeBalance({ likesToday: 25 }, { isSubscriber: true }).likesToday).toBe(25);
});

test("a super like spends the day's allowance first, and no ordinary like", () => {
  expect(chargeBalance({ superLikes: 3 }, { kind: 'super' })).toMatchObject({
    superLikesToday: 1,
    superLikes: 3,
    likesToday: 0,
  });
});

test("a super like spends the balance once the day's allowance is used", () => {
  expect(chargeBalance({ superLikes: 3, superLikesToday: 1 }, { kind: 'super' }).superLikes).toBe(
    2,
  );
});

test('a super like is refused when none is left', () => {
  expect(() => chargeBalance({ superLikesToday: 1 }, { kind: 'super' })).toThrow('noCredit');
});

test('a member who moved gets the midnight of their new zone', () => {
  const balance = chargeBalance({}, { timeZone: 'America/New_York', now: NOON + DAY_MS });
  expect(balance.likesResetAt).toBe(Date.parse('2027-01-10T05:00:00Z'));
});

test('no sequence of time zones makes a day shorter', () => {
  const timeZone = fc.constantFrom(
    'Pacific/Kiritimati',
    'Asia/Kolkata',
    'Europe/Paris',
    'Atlantic/Azores',
    'Pacific/Pago_Pago',
  );
  fc.assert(
    fc.property(fc.array(timeZone, { minLength: 1, maxLength: 10 }), (timeZones) => {
      let balance = createBalance('member', 'Europe/Lisbon', NOON);
      for (const nextZone of timeZones) {
        const now = balance.likesResetAt;
        balance = chargeBalance(balance, { timeZone: nextZone, now });
        expect(balance.likesResetAt - now).toBeGreaterThanOrEqual(24 * HOUR_MS);
      }
    }),
    { seed: 1 },
  );
});
