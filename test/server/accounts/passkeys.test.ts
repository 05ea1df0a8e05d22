import { MINUTE_MS } from '@daylit/domain/time';
import { deleteSignInData } from '@daylit/functions/signIn/deleteSignInData';
import { range } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';
import { createAuthenticator } from '../../support/createAuthenticator';
import { createTestServer, type TestServer } from '../../support/createTestServer';
import { expectRefusal } from '../../support/expectRefusal';
import { getTokenUserId } from './getTokenUserId';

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

it('signs in to the account that added the passkey', async () => {
  expect(getTokenUserId(await finishSignIn(await createAssertion()))).toBe(member.id);
});

it('lists a passkey with its last use and without its key', async () => {
  await finishSignIn(await createAssertion());
  const now = server.clock.getTime();
  expect(await listPasskeys()).toEqual([
    { id: expect.any(String), name: 'Passkey', createdAt: now, lastUsedAt: now },
  ]);
});

it('refuses a replayed challenge', async () => {
  const assertion = await createAssertion();
  await finishSignIn(assertion);
  await expectRefusal(finishSignIn(assertion), 'passkeyRejected');
});

it('accepts one of 5 simultaneous uses of a challenge', async () => {
  const assertion = await createAssertion();
  const outcomes = await Promise.allSettled(range(5).map(() => finishSignIn(assertion)));
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

it('refuses an expired challenge', async () => {
  const assertion = await createAssertion();
  server.clock.advanceTime(5 * MINUTE_MS);
  await expectRefusal(finishSignIn(assertion), 'passkeyRejected');
});

it('refuses a registration challenge for a sign-in', async () => {
  const { options } = await server.call(member, 'startPasskeyRegistration');
  await expectRefusal(finishSignIn(authenticator.createAssertion(options)), 'passkeyRejected');
});

it('refuses an assertion made for another origin', async () => {
  await expectRefusal(
    finishSignIn(await createAssertion(authenticator, 'https://other.example')),
    'passkeyRejected',
  );
});

it('refuses a signature made with another key', async () => {
  const otherDevice = createAuthenticator(server.context.settings, authenticator.credentialId);
  await expectRefusal(finishSignIn(await createAssertion(otherDevice)), 'passkeyRejected');
});

it('refuses a removed passkey', async () => {
  await server.call(member, 'removePasskey', { passkeyId: (await listPasskeys())[0].id });
  await expectRefusal(finishSignIn(await createAssertion()), 'passkeyUnknown');
});

it('refuses the passkey of a deleted Auth account', async () => {
  await server.auth.deleteUser(member.id);
  await expectRefusal(finishSignIn(await createAssertion()), 'passkeyUnknown');
});

it('refuses a passkey that predates the account’s e-mail address', async () => {
  await server.auth.updateUser(member.id, { email: 'new-owner@example.test' });
  await expectRefusal(finishSignIn(await createAssertion()), 'passkeyUnknown');
});

it('ignores a removal by another member', async () => {
  await server.call(await createMember(), 'removePasskey', {
    passkeyId: (await listPasskeys())[0].id,
  });
  expect(await listPasskeys()).toHaveLength(1);
});

it('refuses a credential id that another member registered', async () => {
  await expectRefusal(addPasskey(await createMember(), authenticator), 'passkeyRejected');
});

it('stores a replayed registration once', async () => {
  const registration = await createRegistration(member);
  await server.call(member, 'finishPasskeyRegistration', registration, {
    operationId: 'replayed-id',
  });
  await server.call(member, 'finishPasskeyRegistration', registration, {
    operationId: 'replayed-id',
  });
  expect(await listPasskeys()).toHaveLength(2);
});

it('refuses an eleventh passkey', async () => {
  await Promise.all(range(9).map(() => addPasskey(member)));
  await expectRefusal(addPasskey(member), 'passkeyLimitReached');
});

it('deletes passkeys, challenges and code records with the account', async () => {
  await server.call(member, 'startPasskeyRegistration');
  await server.call(null, 'requestEmailCode', { email: member.email });
  await deleteSignInData(server.context, member.id);
  for (const name of ['passkeys', 'passkeyChallenges', 'signInCodes']) {
    expect((await server.firestore.collection(name).get()).size, name).toBe(0);
  }
});
