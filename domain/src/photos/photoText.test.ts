import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { formatPhotoAge, formatPhotoDuration } from './photoText';

test.each([
  [90 * DAY_MS + MINUTE_MS, '90 days'],
  [7 * DAY_MS - HOUR_MS, '7 days'],
  [DAY_MS, '1 day'],
  [5 * HOUR_MS, '5 hours'],
])('formats %i ms as "%s"', (durationMs, expectedText) => {
  expect(formatPhotoDuration(durationMs)).toBe(expectedText);
});

test.each([
  ['2026-06-10T00:05', 'Taken today'],
  ['2026-06-11T00:00', 'Taken today'],
  ['2026-06-09T23:55', 'Taken yesterday'],
  ['2026-01-11T12:00', 'Taken 150 days ago'],
])('describes a capture at %s, on 10 June, as "%s"', (capturedAt, expectedText) => {
  expect(formatPhotoAge(Date.parse(capturedAt), Date.parse('2026-06-10T09:00'))).toBe(expectedText);
});
