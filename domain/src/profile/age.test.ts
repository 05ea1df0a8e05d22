import { expect, test } from 'vitest';
import { calculateAge, getMemberAge } from './age';

test.each([
  ['2000-06-15', '2027-06-14', 26],
  ['2000-06-15', '2027-06-15', 27],
  ['2008-02-29', '2026-02-28', 17],
  ['2008-02-29', '2026-03-01', 18],
  ['2008-02-29', '2028-02-29', 20],
])('someone born on %s is, on %s, aged %i', (birthDate, currentDate, expectedAge) => {
  expect(calculateAge(birthDate, currentDate)).toBe(expectedAge);
});

test('a member who turned 18 east of UTC is never shown as 17', () => {
  expect(getMemberAge('2009-01-09', '2027-01-08')).toBe(18);
});
