import { expect, test } from 'vitest';
import { findBirthDateRefusal } from './age';

test.each([
  ['2009-01-08', '2027-01-08', null],
  ['2009-01-09', '2027-01-08', 'underage'],
  ['2008-02-29', '2026-02-28', 'underage'],
  ['2008-02-29', '2026-03-01', null],
  ['2027-01-09', '2027-01-08', 'birthDateInFuture'],
  ['1899-05-01', '2027-01-08', 'birthDateTooEarly'],
])('judges birth date %s on %s as %s', (birthDate, currentDate, expected) => {
  expect(findBirthDateRefusal(birthDate, currentDate)).toBe(expected);
});
