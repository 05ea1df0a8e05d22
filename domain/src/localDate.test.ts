import { expect, test } from 'vitest';
import { getLocalDate, getNextMidnight, isTimeZone } from './localDate';

test.each([
  ['a 23-hour day', 'Europe/Lisbon', '2027-03-28T00:00:00Z', '2027-03-28T23:00:00Z'],
  ['a 25-hour day', 'Europe/Lisbon', '2027-10-30T23:00:00Z', '2027-11-01T00:00:00Z'],
  ['a half-hour zone', 'Asia/Kolkata', '2027-01-08T12:00:00Z', '2027-01-08T18:30:00Z'],
  ['a quarter-hour zone', 'Asia/Kathmandu', '2027-01-08T12:00:00Z', '2027-01-08T18:15:00Z'],
  ['a negative half-hour zone', 'America/St_Johns', '2027-01-08T12:00:00Z', '2027-01-09T03:30:00Z'],
  ['a half-hour shift', 'Australia/Lord_Howe', '2027-10-02T14:00:00Z', '2027-10-03T13:00:00Z'],
  ['a skipped midnight', 'America/Santiago', '2026-09-05T16:00:00Z', '2026-09-06T04:00:00Z'],
  [
    'the day after a skipped midnight',
    'America/Santiago',
    '2026-09-06T04:00:00Z',
    '2026-09-07T03:00:00Z',
  ],
])('finds the next midnight for %s', (_case, timeZone, time, expectedMidnight) => {
  expect(getNextMidnight(Date.parse(time), timeZone)).toBe(Date.parse(expectedMidnight));
});

test('the local date follows the time zone', () => {
  expect(getLocalDate(Date.parse('2027-01-08T20:00:00Z'), 'Asia/Tokyo')).toBe('2027-01-09');
});

test.each([
  ['Europe/Lisbon', true],
  ['Mars/Olympus', false],
  ['', false],
  ['nonsense+05', false],
])('isTimeZone(%j) is %s', (timeZone, expected) => {
  expect(isTimeZone(timeZone)).toBe(expected);
});
