import { expect, test } from 'vitest';
import { getDefaultPreferences } from './defaultPreferences';
import { nameSchema, softPreferencesSchema } from './profileSchemas';

test.each(['明', 'Zoë', 'محمد', 'Mary-Jane O’Neil', 'a'.repeat(40)])(
  'accepts the name %s',
  (name) => {
    expect(nameSchema.parse(name)).toBe(name);
  },
);

test('collapses whitespace in a name', () => {
  expect(nameSchema.parse('  Ana \n Rita ')).toBe('Ana Rita');
});

test('removes control characters and direction overrides from a name', () => {
  expect(nameSchema.parse('\u202eAna\u0000')).toBe('Ana');
});

test.each([
  ['   ', /Enter your name/],
  ['\u3164', /Enter your name/],
  ['a'.repeat(41), /40 characters/],
  ['123', /one letter/],
])('names the cause for the name %j', (name, expectedMessage) => {
  expect(nameSchema.safeParse(name).error?.issues[0]?.message).toMatch(expectedMessage);
});

test.each([{ ageMin: 17 }, { ageMax: 100 }, { ageMin: 40, ageMax: 39 }, { distanceKm: 501 }])(
  'rejects the preferences %j',
  (changes) => {
    expect(
      softPreferencesSchema.safeParse({ ...getDefaultPreferences(30), ...changes }).success,
    ).toBe(false);
  },
);

test.each([18, 99, 120])('gives valid default preferences at age %i', (age) => {
  expect(softPreferencesSchema.safeParse(getDefaultPreferences(age)).success).toBe(true);
});
