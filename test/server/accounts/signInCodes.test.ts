import { HOUR_MS, MINUTE_MS } from '@daylit/domain/time';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { findSignInCode } from '../../../dev/services/findSignInCode';
import { createTestServer, type TestServer } from '../../support/createTestServer';
import { expectRefusal } from '../../support/expectRefusal';
import { getTokenUserId } from './getTokenUserId';
import { countOutcomes } from '../countOutcomes';

const email = 'maya@example.test';
const phoneNumber = '+351912345678';
let server: TestServer;

beforeEach(() => {
  server = createTestServer();
});

async function requestCode(address = email, options = {}) {
  await server.call(null, 'requestEmailCode', { email: address }, options);
  return findSignInCode(server.mail.sent.at(-1).body);
}

const verifyCode = (code, options = {}) =>
  server.call(null, 'verifyEmailCode', { email, code }, options);

const createWrongCode = (code, offset = 1) =>
  String((Number(code) + offset) % 1e6).padStart(6, '0');

describe('verifying a code', () => {
  test('creates a verified account for a new address', async () => {
    const userId = getTokenUserId(await verifyCode(await requestCode()));
    expect(await server.auth.getUser(userId)).toMatchObject({ email, emailVerified: true });
  });

  test('creates no account for a wrong code', async () => {
    await expectRefusal(verifyCode(createWrongCode(await requestCode())), 'codeIncorrect');
    expect((await server.auth.listUsers()).users).toEqual([]);
  });

  test('opens the existing account however the address is typed', async () => {
    const { uid } = await server.auth.createUser({ email, emailVerified: true });
    expect(getTokenUserId(await verifyCode(await requestCode(' Maya@Example.TEST ')))).toBe(uid);
  });

  test('does not open an account that claimed the address without verifying it', async () => {
    const claimant = await server.auth.createUser({ email, password: 'claimant-password' });
    const userId = getTokenUserId(await verifyCode(await requestCode()));
    expect(userId).not.toBe(claimant.uid);
    expect((await server.auth.getUserByEmail(email)).uid).toBe(userId);
  });

  test('refuses a used code', async () => {
    const code = await requestCode();
    await verifyCode(code);
    await expectRefusal(verifyCode(code), 'codeUsed');
  });

  test('does not reveal a completed sign-in to a caller without the code', async () => {
    const code = await requestCode();
    await verifyCode(code);
    await expectRefusal(verifyCode(createWrongCode(code)), 'codeExpired');
  });

  test('answers simultaneous replays with one account', async () => {
    const code = await requestCode();
    const replies = await Promise.all(
      range(3).map(() => verifyCode(code, { operationId: 'replayed-id' })),
    );
    expect(new Set(replies.map(getTokenUserId)).size).toBe(1);
  });

  test('refuses a code after 10 minutes', async () => {
    const code = await requestCode();
    server.clock.advanceTime(10 * MINUTE_MS);
    await expectRefusal(verifyCode(code), 'codeExpired');
  });

  test('refuses a code that was sent to another address', async () => {
    await expectRefusal(verifyCode(await requestCode('sam@example.test')), 'codeExpired');
  });

  test('accepts the right code on the fifth attempt', async () => {
    const code = await requestCode();
    await countOutcomes(range(4).map(() => verifyCode(createWrongCode(code))));
    await expect(verifyCode(code)).resolves.toHaveProperty('customToken');
  });

  test('gives 20 simultaneous guesses 5 attempts', async () => {
    const code = await requestCode();
    const outcomes = await countOutcomes(
      range(1, 21).map((offset) => verifyCode(createWrongCode(code, offset))),
    );
    // The fifth attempt is already answered with codeLocked.
    expect(outcomes).toEqual({ codeIncorrect: 4, codeLocked: 16 });
    await expectRefusal(verifyCode(code), 'codeLocked');
  });

  test('accepts one of 5 simultaneous uses of the right code', async () => {
    const code = await requestCode();
    expect(await countOutcomes(range(5).map(() => verifyCode(code)))).toEqual({
      accepted: 1,
      codeUsed: 4,
    });
  });
});

describe('requesting a code', () => {
  test('stores neither the code nor the address', async () => {
    const code = await requestCode();
    const [record] = (await server.firestore.collection('signInCodes').get()).docs;
    expect(JSON.stringify([record.id, record.data()])).not.toMatch(new RegExp(`"${code}"|maya`));
  });

  test('replies identically for a known and an unknown address', async () => {
    const account = await server.createAccount();
    expect(await server.call(null, 'requestEmailCode', { email: account.email })).toEqual(
      await server.call(null, 'requestEmailCode', { email }),
    );
  });

  test('sends one e-mail for 10 simultaneous requests', async () => {
    const outcomes = await countOutcomes(range(10).map(() => requestCode()));
    expect(outcomes).toEqual({ accepted: 1, codeSentRecently: 9 });
    expect(server.mail.sent).toHaveLength(1);
  });

  test('sends nothing for a replay', async () => {
    await requestCode(email, { operationId: 'replayed-id' });
    await requestCode(email, { operationId: 'replayed-id' });
    expect(server.mail.sent).toHaveLength(1);
  });

  test.each([
    { sendCount: 5, intervalMs: MINUTE_MS, expectedDelayMs: 55 * MINUTE_MS },
    { sendCount: 10, intervalMs: HOUR_MS, expectedDelayMs: 14 * HOUR_MS },
  ])(
    'refuses a request after $sendCount codes, $intervalMs ms apart',
    async ({ sendCount, intervalMs, expectedDelayMs }) => {
      for (let index = 0; index < sendCount; index++) {
        await requestCode();
        server.clock.advanceTime(intervalMs);
      }
      const { retryAfterMs } = await expectRefusal(requestCode(), 'codeSentRecently');
      expect(retryAfterMs).toBe(expectedDelayMs);
    },
  );

  test('holds one IP address to 60 codes an hour under concurrency', async () => {
    const requestFromSender = (index) =>
      requestCode(`member${index}@example.test`, { ipAddress: '192.0.2.1' });
    for (const index of range(57)) await requestFromSender(index);
    expect(await countOutcomes(range(57, 65).map(requestFromSender))).toEqual({
      accepted: 3,
      rateLimited: 5,
    });
  });

  test('allows an immediate retry after a failed delivery', async () => {
    server.mail.failNext('send');
    await expectRefusal(requestCode(), 'codeNotSent');
    await expect(verifyCode(await requestCode())).resolves.toHaveProperty('customToken');
  });

  test('keeps the previous code valid after a failed delivery', async () => {
    const code = await requestCode();
    server.clock.advanceTime(MINUTE_MS);
    server.mail.failNext('send');
    await expectRefusal(requestCode(), 'codeNotSent');
    await expect(verifyCode(code)).resolves.toHaveProperty('customToken');
  });
});

describe('phone codes', () => {
  async function signInByPhone(typedNumber) {
    await server.call(null, 'requestPhoneCode', { phoneNumber: typedNumber });
    const code = findSignInCode(server.sms.sent.at(-1).body);
    return getTokenUserId(await server.call(null, 'verifyPhoneCode', { phoneNumber, code }));
  }

  test('opens the same account however the number is typed', async () => {
    const userId = await signInByPhone('+351 912-345-678');
    server.clock.advanceTime(MINUTE_MS);
    expect(await signInByPhone('00351 (912) 345 678')).toBe(userId);
  });

  test('is unavailable without an Sms port', async () => {
    await expectRefusal(
      createTestServer({ sms: null }).call(null, 'requestPhoneCode', { phoneNumber }),
      'unavailable',
    );
  });
});
