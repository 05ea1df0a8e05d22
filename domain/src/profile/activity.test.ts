import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { DAY_MS, getUtcDate, HOUR_MS } from '../time';
import { getActivityChanges } from './activity';

const NOON = Date.parse('2027-01-08T12:00:00Z');
const ACTIVITY = { timeZone: 'Europe/Lisbon', activeDates: ['2027-01-08'], lastActiveAt: NOON };

test('changes nothing within the activity resolution', () => {
  expect(getActivityChanges(ACTIVITY, 'Europe/Lisbon', NOON + 3 * HOUR_MS)).toEqual({});
});

test('advances lastActiveAt once the resolution has passed', () => {
  const now = NOON + 4 * HOUR_MS;
  expect(getActivityChanges(ACTIVITY, 'Europe/Lisbon', now)).toEqual({ lastActiveAt: now });
});

test('records the date in the reported time zone', () => {
  expect(getActivityChanges(ACTIVITY, 'Pacific/Auckland', NOON)).toEqual({
    timeZone: 'Pacific/Auckland',
    activeDates: ['2027-01-08', '2027-01-09'],
  });
});

test.each(['Mars/Olympus', ''])('ignores the unknown time zone %j', (timeZone) => {
  expect(getActivityChanges(ACTIVITY, timeZone, NOON)).toEqual({});
});

test('keeps the 30 latest dates', () => {
  const activeDates = range(-30, 0).map((offset) => getUtcDate(NOON + offset * DAY_MS));
  const changes = getActivityChanges({ ...ACTIVITY, activeDates }, 'Europe/Lisbon', NOON);
  expect(changes.activeDates).toEqual([...activeDates.slice(1), '2027-01-08']);
});
