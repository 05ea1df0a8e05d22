import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { parseEnvironment } from './environment';

const environment = {
  ...parseEnv(readFileSync('functions/.env.example', 'utf8')),
  HASH_KEY: 'k'.repeat(32),
  SMTP_URL: 'smtps://daylit:password@mail.example.com:465',
};

test('accepts the example file with both secrets', () => {
  expect(parseEnvironment(environment).settings.supportEmail).toBe('support@example.com');
});

test('splits and trims PASSKEY_ORIGINS', () => {
  const origins = ['https://example.com', `android:apk-key-hash:${'a'.repeat(43)}`];
  const { settings } = parseEnvironment({ ...environment, PASSKEY_ORIGINS: origins.join(', ') });
  expect(settings.passkeyOrigins).toEqual(origins);
});

test.each([
  ['HASH_KEY', undefined],
  ['HASH_KEY', 'short'],
  ['SMTP_URL', 'https://mail.example.com'],
  ['SUPPORT_EMAIL', 'support'],
  ['PASSKEY_RELYING_PARTY_ID', 'https://example.com'],
  ['PASSKEY_ORIGINS', 'https://example.com/'],
])('names %s when it is %s', (name, value) => {
  expect(() => parseEnvironment({ ...environment, [name]: value })).toThrow(name);
});

test('keeps an invalid secret out of the error', () => {
  expect(() => parseEnvironment({ ...environment, SMTP_URL: 'hunter2' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('hunter2') }),
  );
});
