import { MINUTE_MS } from '@daylit/domain/time';
import { deleteSignInData } from '@daylit/functions/signIn/deleteSignInData';
import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { createAuthenticator } from '../../support/createAuthenticator';
import { createTestServer, type TestServer } from '../../support/createTestServer';
import { expectRefusal } from '../../support/expectRefusal';
import { getTokenUserId } from './getTokenUserId';
import { countOutcomes } from '../countOutcomes';

let server: TestServer;
let member;
let authenticator;

beforeEach(async () => {
  server = createTestServer();
  member = await createMember();
  authenticator = createAuthenticator(server.context.settings);
  await addPasskey(member, authenticator);
});

const createMember = () => server.createMember({ photoAgesInDays: [] });
const listPasskeys = async () => (await server.call(member, 'listPasskeys')).passkeys;
const finishSignIn = (assertion) => server.call(null, 'finishPasskeySignIn', assertion);

async function createRegistration(owner, device = createAuthenticator(server.context.settings)) {
  return device.createCredential((await server.call(owner, 'startPasskeyRegistration')).options);
}

async function addPasskey(owner, device?) {
  return server.call(owner, 'finishPasskeyRegistration', await createRegistration(owner, device));
}

async function createAssertion(device = authenticator, origin?) {
  return device.createAssertion((await server.call(null, 'startPasskeySignIn')).options, origin);
}

test('signs in to the account that added the passkey', async () => {
  expect(getTokenUserId(await finishSignIn(await createAssertion()))).toBe(member.id);
});

test('lists a passkey with its last use and without its key', async () => {
  await finishSignIn(await createAssertion());
  const now = server.clock.getTime();
  expect(await listPasskeys()).toEqual([
    { id: expect.any(String), name: 'Passkey', createdAt: now, lastUsedAt: now },
  ]);
});

test('refuses a replayed challenge', async () => {
  const assertion = await createAssertion();
  await finishSignIn(assertion);
  await expectRefusal(finishSignIn(assertion), 'passkeyRejected');
});

test('accepts one of 5 simultaneous uses of a challenge', async () => {
  const assertion = await createAssertion();
  const outcomes = await countOutcomes(range(5).map(() => finishSignIn(assertion)));
  expect(outcomes).toEqual({ accepted: 1, passkeyRejected: 4 });
});

test('refuses an expired challenge', async () => {
  const assertion = await createAssertion();
  server.clock.advanceTime(5 * MINUTE_MS);
  await expectRefusal(finishSignIn(assertion), 'passkeyRejected');
});

test('refuses a registration challenge for a sign-in', async () => {
  const { options } = await server.call(member, 'startPasskeyRegistration');
  await expectRefusal(finishSignIn(authenticator.createAssertion(options)), 'passkeyRejected');
});

test('refuses an assertion made for another origin', async () => {
  await expectRefusal(
    finishSignIn(await createAssertion(authenticator, 'https://other.example')),
    'passkeyRejected',
  );
});

test('refuses a signature made with another key', async () => {
  const otherDevice = createAuthenticator(server.context.settings, authenticator.credentialId);
  await expectRefusal(finishSignIn(await createAssertion(otherDevice)), 'passkeyRejected');
});

test('refuses a removed passkey', async () => {
  await server.call(member, 'removePasskey', { passkeyId: (await listPasskeys())[0].id });
  await expectRefusal(finishSignIn(await createAssertion()), 'passkeyUnknown');
});

test('refuses the passkey of a deleted Auth account', async () => {
  await server.auth.deleteUser(member.id);
  await expectRefusal(finishSignIn(await createAssertion()), 'passkeyUnknown');
});

test('refuses a passkey that predates the account’s e-mail address', async () => {
  await server.auth.updateUser(member.id, { email: 'new-owner@example.test' });
  await expectRefusal(finishSignIn(await createAssertion()), 'passkeyUnknown');
});

test('ignores a removal by another member', async () => {
  await server.call(await createMember(), 'removePasskey', {
    passkeyId: (await listPasskeys())[0].id,
  });
  expect(await listPasskeys()).toHaveLength(1);
});

test('refuses a credential id that another member registered', async () => {
  await expectRefusal(addPasskey(await createMember(), authenticator), 'passkeyRejected');
});

test('stores a replayed registration once', async () => {
  const registration = await createRegistration(member);
  await server.call(member, 'finishPasskeyRegistration', registration, {
    operationId: 'replayed-id',
  });
  await server.call(member, 'finishPasskeyRegistration', registration, {
    operationId: 'replayed-id',
  });
  expect(await listPasskeys()).toHaveLength(2);
});

test('refuses an eleventh passkey', async () => {
  await Promise.all(range(9).map(() => addPasskey(member)));
  await expectRefusal(addPasskey(member), 'passkeyLimitReached');
});

test('deletes passkeys, challenges and code records with the account', async () => {
  await server.call(member, 'startPasskeyRegistration');
  await server.call(null, 'requestEmailCode', { email: member.email });
  await deleteSignInData(server.context, member.id);
  for (const name of ['passkeys', 'passkeyChallenges', 'signInCodes']) {
    expect((await server.firestore.collection(name).get()).size, name).toBe(0);
  }
});
