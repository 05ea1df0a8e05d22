import { expect, it } from 'vitest';
import { parseConsoleSettings } from './settings';

const ENVIRONMENT = {
  VITE_FIREBASE_API_KEY: 'key',
  VITE_FIREBASE_PROJECT_ID: ' project ',
  VITE_FIREBASE_APP_ID: 'app',
  VITE_FUNCTIONS_REGION: 'europe-west1',
};

it('maps the trimmed variables to Firebase options', () => {
  expect(parseConsoleSettings(ENVIRONMENT)).toEqual({
    firebase: { apiKey: 'key', projectId: 'project', appId: 'app' },
    functionsRegion: 'europe-west1',
  });
});

it.each(Object.keys(ENVIRONMENT))('names %s when it is blank', (variable) => {
  expect(() => parseConsoleSettings({ ...ENVIRONMENT, [variable]: ' ' })).toThrow(variable);
});
