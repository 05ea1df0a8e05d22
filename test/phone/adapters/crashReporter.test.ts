import { afterAll, expect, jest, test } from '@jest/globals';
import { addBreadcrumb, close, flush, setUser } from '@sentry/react-native';
import { createCrashReporter } from '../../../src/phone/crashReporter';

// The real SDK runs as in a release build; only fetch is replaced.
globalThis.__DEV__ = false;
const fetchMock = jest
  .spyOn(globalThis, 'fetch')
  .mockImplementation(async () => new Response('{}'));
const crashReporter = createCrashReporter('https://key@sentry.test/1', '1.2.3');

async function reportAndFlush(error: unknown) {
  crashReporter.reportError(error);
  await flush();
}

function getSentEvents() {
  return fetchMock.mock.calls.map(([, { body }]) => JSON.parse(body.split('\n').at(-1)));
}

afterAll(close);

test('sends the error with the release', async () => {
  await reportAndFlush(new TypeError('deck is undefined'));
  expect(getSentEvents()).toMatchObject([
    {
      release: 'app.daylit@1.2.3',
      exception: { values: [{ type: 'TypeError', value: 'deck is undefined' }] },
    },
  ]);
});

test.each([
  'maya@example.com',
  '+351912345678',
  'https://media.test/photo?signature=abc',
  'Xk29fjA0qLm3Zp8RtYw1Bc7DeFgH',
])('redacts %s from the message', async (personalData) => {
  await reportAndFlush(new Error(`Failed for ${personalData}`));
  expect(getSentEvents()[0].exception.values[0].value).toBe('Failed for [redacted]');
});

test('sends no user, breadcrumb or serialized object', async () => {
  setUser({ username: 'Maya' });
  addBreadcrumb({ message: 'Opened the chat with Maya' });
  await reportAndFlush({ bio: 'Maya likes hiking' });
  expect(getSentEvents()).toHaveLength(1);
  expect(JSON.stringify(getSentEvents())).not.toContain('Maya');
});

test('drops an event that fails to send', async () => {
  fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
  await reportAndFlush(new Error('offline'));
  fetchMock.mockClear();
  await reportAndFlush(new Error('online'));
  expect(getSentEvents()).toMatchObject([{ exception: { values: [{ value: 'online' }] } }]);
});
