import { SIGN_IN_LIMITS } from '@daylit/domain/limits/signIn';
import { Refusal } from '@daylit/domain/refusal';
import type { AuthenticationResponseJSON } from '@simplewebauthn/server';
import type { RequestContext } from '../core/context';
import type { ParsedInput } from '../core/handlerTypes';
import { commitOptimistically, updateIfUnchanged } from '../core/optimisticCommit';
import { findAuthAccount } from './authAccounts';
import {
  consumeChallenge,
  getPasskeyRef,
  getWebAuthnExpectations,
  rejectPasskey,
  storeChallenge,
} from './passkeyStore';

export async function startPasskeySignIn(context: RequestContext) {
  const { generateAuthenticationOptions } = await import('@simplewebauthn/server');
  const options = await generateAuthenticationOptions({
    rpID: context.settings.passkeyRelyingPartyId,
    userVerification: 'required',
    timeout: SIGN_IN_LIMITS.passkeyChallengeLifetimeMs,
    // A callable would encode these two as null if they were left undefined.
    allowCredentials: [],
    extensions: {},
  });
  await storeChallenge(context, options.challenge, null);
  return { options: { ...options } };
}

export async function finishPasskeySignIn(
  context: RequestContext,
  { challenge, credential }: ParsedInput<'finishPasskeySignIn'>,
) {
  const { verifyAuthenticationResponse } = await import('@simplewebauthn/server');
  const { userId, accountEmail } = await commitOptimistically(context, async (batch) => {
    await consumeChallenge(context, batch, challenge, null);
    const snapshot = await getPasskeyRef(context, credential.id).get();
    const passkey = snapshot.data();
    if (!passkey) throw new Refusal('passkeyUnknown');

    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
      ...getWebAuthnExpectations(context, challenge),
      response: credential as unknown as AuthenticationResponseJSON,
      credential: {
        id: passkey.credentialId,
        publicKey: new Uint8Array(Buffer.from(passkey.publicKey, 'base64url')),
        counter: passkey.signatureCount,
      },
    }).catch(rejectPasskey);
    if (!verified) throw new Refusal('passkeyRejected');

    updateIfUnchanged(batch, snapshot, {
      signatureCount: authenticationInfo.newCounter,
      lastUsedAt: context.now,
    });
    return passkey;
  });

  // A custom token would recreate a deleted account. A changed address can mean a new owner:
  // Firebase gives an account with an unverified address to whoever verifies it through a provider.
  const account = await findAuthAccount(context, { uid: userId });
  if (!account || (account.email ?? null) !== accountEmail) throw new Refusal('passkeyUnknown');
  return { customToken: await context.auth.createCustomToken(userId) };
}
