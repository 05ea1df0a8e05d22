import { expect, test } from '@jest/globals';
import exampleSettings from '../../settings.example.json';
import { parseSettings } from '../../src/phone/settings';
import { VALID_SETTINGS } from './support/validSettings';

test('accepts complete settings', () => {
  expect(parseSettings(VALID_SETTINGS)).toEqual(VALID_SETTINGS);
});

test('the example file lists every setting', () => {
  expect(Object.keys(exampleSettings)).toEqual(Object.keys(VALID_SETTINGS));
});

test.each(['firebase.apiKey', 'supportEmail', 'google.webClientId', 'sentryDsn'])(
  'names %s when it is left empty',
  (name) => {
    expect(() => parseSettings(exampleSettings)).toThrow(name);
  },
);

test('names an unknown setting', () => {
  expect(() => parseSettings({ ...VALID_SETTINGS, sentryDSN: null })).toThrow('sentryDSN');
});
