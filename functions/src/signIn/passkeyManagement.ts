import { SIGN_IN_LIMITS } from '@daylit/domain/limits/signIn';
import { Refusal } from '@daylit/domain/refusal';
import type { RegistrationResponseJSON } from '@simplewebauthn/server';
import { sortBy } from 'es-toolkit';
import type { MemberContext } from '../core/context';
import type { ParsedInput } from '../core/handlerTypes';
import { commitOnce } from '../core/idempotency';
import { requireVerifiedAccount } from './authAccounts';
import {
  consumeChallenge,
  getPasskeyRef,
  getPasskeys,
  getWebAuthnExpectations,
  readPasskeys,
  rejectPasskey,
  storeChallenge,
} from './passkeyStore';

const PROVIDER_NAMES_BY_AAGUID: Record<string, string> = {
  'fbfc3007-154e-4ecc-8c0b-6e020557d7bd': 'Apple Passwords',
  'ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4': 'Google Password Manager',
  '53414d53-554e-4700-0000-000000000000': 'Samsung Pass',
  'bada5566-a7aa-401f-bd96-45619a55120d': '1Password',
  'd548826e-79b4-db40-a3d8-11116f7e8349': 'Bitwarden',
};

function assertBelowPasskeyLimit(passkeyCount: number): void {
  if (passkeyCount >= SIGN_IN_LIMITS.maxPasskeys) throw new Refusal('passkeyLimitReached');
}

export async function startPasskeyRegistration(context: MemberContext) {
  const { userId, user, settings } = context;
  const [{ generateRegistrationOptions }, account, passkeys] = await Promise.all([
    import('@simplewebauthn/server'),
    requireVerifiedAccount(context, userId),
    readPasskeys(context, userId),
  ]);
  assertBelowPasskeyLimit(passkeys.length);

  const options = await generateRegistrationOptions({
    rpName: 'Daylit',
    rpID: settings.passkeyRelyingPartyId,
    userID: new TextEncoder().encode(userId),
    userName: account.email ?? account.phoneNumber ?? user.name,
    userDisplayName: user.name,
    timeout: SIGN_IN_LIMITS.passkeyChallengeLifetimeMs,
    excludeCredentials: passkeys.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await storeChallenge(context, options.challenge, userId);
  return { options: { ...options } };
}

export async function finishPasskeyRegistration(
  context: MemberContext,
  { challenge, credential }: ParsedInput<'finishPasskeyRegistration'>,
) {
  const { userId, now } = context;
  const { verifyRegistrationResponse } = await import('@simplewebauthn/server');
  const { registrationInfo } = await verifyRegistrationResponse({
    ...getWebAuthnExpectations(context, challenge),
    response: credential as unknown as RegistrationResponseJSON,
  }).catch(rejectPasskey);
  if (!registrationInfo) throw new Refusal('passkeyRejected');
  const { id: credentialId, publicKey, counter } = registrationInfo.credential;
  const passkeyRef = getPasskeyRef(context, credentialId);
  const account = await requireVerifiedAccount(context, userId);

  return commitOnce(context, async (batch) => {
    await consumeChallenge(context, batch, challenge, userId);
    assertBelowPasskeyLimit((await readPasskeys(context, userId)).length);
    if ((await passkeyRef.get()).exists) throw new Refusal('passkeyRejected');
    batch.create(passkeyRef, {
      id: passkeyRef.id,
      userId,
      name: PROVIDER_NAMES_BY_AAGUID[registrationInfo.aaguid] ?? 'Passkey',
      credentialId,
      publicKey: Buffer.from(publicKey).toString('base64url'),
      signatureCount: counter,
      accountEmail: account.email ?? null,
      createdAt: now,
      lastUsedAt: null,
    });
    return {};
  });
}

export async function listPasskeys(context: MemberContext) {
  return { passkeys: sortBy(await readPasskeys(context, context.userId), ['createdAt']) };
}

export async function removePasskey(
  context: MemberContext,
  { passkeyId }: ParsedInput<'removePasskey'>,
) {
  const snapshot = await getPasskeys(context).doc(passkeyId).get();
  if (snapshot.data()?.userId === context.userId) await snapshot.ref.delete();
  return {};
}
