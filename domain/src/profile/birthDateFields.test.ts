import { expect, test } from 'vitest';
import { birthDateFieldsSchema } from './birthDateFields';

test.each([
  ['4', '7', '1999'],
  ['04', '07', '1999'],
  ['٤', '٧', '١٩٩٩'],
])('parses day %s, month %s, year %s', (day, month, year) => {
  expect(birthDateFieldsSchema.parse({ day, month, year })).toBe('1999-07-04');
});

test.each([
  ['31', '2', '1999', /not in the calendar/],
  ['29', '2', '1999', /not in the calendar/],
  ['4', '13', '1999', /not in the calendar/],
  ['4', '7', '99', /four digits/],
  ['', '7', '1999', /day, month and year/],
])('names the cause for day %j, month %j, year %j', (day, month, year, expectedMessage) => {
  const { error } = birthDateFieldsSchema.safeParse({ day, month, year });
  expect(error?.issues[0]?.message).toMatch(expectedMessage);
});
