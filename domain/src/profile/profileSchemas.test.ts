import { expect, it } from 'vitest';
import { getDefaultPreferences } from './defaultPreferences';
import { nameSchema, softPreferencesSchema } from './profileSchemas';

it.each(['明', 'Zoë', 'محمد', 'Mary-Jane O’Neil', 'a'.repeat(40)])(
  'accepts the name %s',
  (name) => {
    expect(nameSchema.parse(name)).toBe(name);
  },
);

it('collapses whitespace in a name', () => {
  expect(nameSchema.parse('  Ana \n Rita ')).toBe('Ana Rita');
});

it('removes control characters and direction overrides from a name', () => {
  expect(nameSchema.parse('\u202eAna\u0000')).toBe('Ana');
});

it.each([
  ['   ', /Enter your name/],
  ['\u3164', /Enter your name/],
  ['a'.repeat(41), /40 characters/],
  ['123', /one letter/],
])('names the cause for the name %j', (name, expectedMessage) => {
  expect(nameSchema.safeParse(name).error?.issues[0]?.message).toMatch(expectedMessage);
});

it.each([{ ageMin: 17 }, { ageMax: 100 }, { ageMin: 40, ageMax: 39 }, { distanceKm: 501 }])(
  'rejects the preferences %j',
  (changes) => {
    expect(
      softPreferencesSchema.safeParse({ ...getDefaultPreferences(30), ...changes }).success,
    ).toBe(false);
  },
);

it.each([18, 99, 120])('gives valid default preferences at age %i', (age) => {
  expect(softPreferencesSchema.safeParse(getDefaultPreferences(age)).success).toBe(true);
});
