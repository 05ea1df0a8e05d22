import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../time';
import {
  countReplies,
  evaluateActive,
  evaluateEngaged,
  evaluateRespectful,
  getRevocationEnd,
} from './criteria';

const NOW = Date.parse('2027-01-20T02:00:00Z');
const TODAY = '2027-01-20';

const toDates = (daysOfMonth) => daysOfMonth.map((day) => `2027-01-${day}`);

describe('Active', () => {
  test.each([
    ['4 of the last 7 days', [16, 17, 18, 19], 'failed'],
    ['5 of the last 7 days', [13, 16, 17, 18, 19], 'qualified'],
    ['a fifth day 8 days ago', [12, 16, 17, 18, 19], 'failed'],
    ['a fifth day today', [16, 17, 18, 19, 20], 'qualified'],
    ['5 days that span 8', [13, 17, 18, 19, 20], 'failed'],
  ])('with %s', (_case, days, expectedOutcome) => {
    expect(evaluateActive(toDates(days), TODAY)).toBe(expectedOutcome);
  });
});

describe('Engaged', () => {
  test.each([
    [69, 100, 'failed'],
    [70, 100, 'qualified'],
    [0, 0, 'unchanged'],
  ])(
    'with %i timely replies in %i conversations',
    (timelyReplyCount, conversationCount, expectedOutcome) => {
      expect(evaluateEngaged({ timelyReplyCount, conversationCount })).toBe(expectedOutcome);
    },
  );

  test.each([
    ['a reply after exactly 48 hours', { ageMs: 5 * DAY_MS, delayMs: 48 * HOUR_MS }, 1, 1],
    ['a reply after more than 48 hours', { ageMs: 5 * DAY_MS, delayMs: 48 * HOUR_MS + 1 }, 1, 0],
    ['a message unanswered for 48 hours', { ageMs: 48 * HOUR_MS }, 0, 0],
    ['a message unanswered for longer', { ageMs: 48 * HOUR_MS + 1 }, 1, 0],
    ['a first message 30 days ago', { ageMs: 30 * DAY_MS }, 1, 0],
    ['an older first message', { ageMs: 30 * DAY_MS + 1 }, 0, 0],
    ['an ended match', { ageMs: 5 * DAY_MS, state: 'unmatched' }, 0, 0],
  ])(
    'counts %s',
    (_case, { ageMs, delayMs, state = 'active' }, conversationCount, timelyReplyCount) => {
      const match = {
        state,
        userIds: ['member', 'peer'],
        firstMessageAt: { peer: NOW - ageMs },
        firstReplyAt: delayMs === undefined ? {} : { member: NOW - ageMs + delayMs },
      };
      expect(countReplies('member', [match], NOW)).toEqual({ conversationCount, timelyReplyCount });
    },
  );
});

describe('Respectful', () => {
  test.each([
    ['an account of exactly 7 days', { createdAt: NOW - 7 * DAY_MS }, 'qualified'],
    ['a younger account', { createdAt: NOW - 7 * DAY_MS + 1 }, 'unchanged'],
    ['an inactive day', { activeDates: toDates([18]) }, 'unchanged'],
    [
      'a report upheld exactly 60 days ago',
      { revocationEndsAt: getRevocationEnd([NOW - 60 * DAY_MS]) },
      'qualified',
    ],
    [
      'a more recent upheld report',
      { revocationEndsAt: getRevocationEnd([NOW - 60 * DAY_MS + 1]) },
      'revoked',
    ],
  ])('with %s', (_case, overrides, expectedOutcome) => {
    const member = { createdAt: 0, activeDates: toDates([19]), revocationEndsAt: 0, ...overrides };
    expect(evaluateRespectful(member, TODAY, NOW)).toBe(expectedOutcome);
  });
});
