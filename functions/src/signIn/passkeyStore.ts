import type { PasskeySummary } from '@daylit/domain/contract/signIn';
import { SIGN_IN_LIMITS } from '@daylit/domain/limits/signIn';
import { Refusal } from '@daylit/domain/refusal';
import type { WriteBatch } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { getCollection } from '../core/collections';
import type { RequestContext, ServerContext } from '../core/context';
import { readQuery } from '../core/documents';
import { createUnkeyedHash } from '../core/unkeyedHash';

interface Passkey extends PasskeySummary {
  userId: string;
  /** Base64url, as is `publicKey`. */
  credentialId: string;
  publicKey: string;
  signatureCount: number;
  /** The account's verified address when the passkey was added; null if it had none. */
  accountEmail: string | null;
}

interface PasskeyChallenge {
  /** The registering member; null for a sign-in challenge. */
  userId: string | null;
  expiresAt: number;
  deleteAt: Date;
}

export function getPasskeys(context: ServerContext) {
  return getCollection<Passkey>(context.firestore, 'passkeys');
}

export function getPasskeyChallenges(context: ServerContext) {
  return getCollection<PasskeyChallenge>(context.firestore, 'passkeyChallenges');
}

/** Hashed, because a client-supplied value can be too long for a document id, or be reserved. */
export function getPasskeyRef(context: ServerContext, credentialId: string) {
  return getPasskeys(context).doc(createUnkeyedHash(credentialId));
}

export function readPasskeys(context: ServerContext, userId: string) {
  return readQuery(getPasskeys(context).where('userId', '==', userId));
}

export async function storeChallenge(
  context: RequestContext,
  challenge: string,
  userId: string | null,
): Promise<void> {
  const expiresAt = context.now + SIGN_IN_LIMITS.passkeyChallengeLifetimeMs;
  await getPasskeyChallenges(context)
    .doc(createUnkeyedHash(challenge))
    .create({ userId, expiresAt, deleteAt: new Date(expiresAt) });
}

/** Deletes the challenge in `batch`, which fails if another request has consumed it first. */
export async function consumeChallenge(
  context: RequestContext,
  batch: WriteBatch,
  challenge: string,
  userId: string | null,
): Promise<void> {
  const snapshot = await getPasskeyChallenges(context).doc(createUnkeyedHash(challenge)).get();
  const stored = snapshot.data();
  if (stored?.userId !== userId || context.now >= stored.expiresAt) {
    throw new Refusal('passkeyRejected');
  }
  batch.delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });
}

/** The WebAuthn library throws for a malformed response and for a wrong origin or challenge. */
export function rejectPasskey(error: unknown): never {
  logger.warn('WebAuthn verification failed', error);
  throw new Refusal('passkeyRejected');
}

export function getWebAuthnExpectations({ settings }: ServerContext, challenge: string) {
  return {
    expectedChallenge: challenge,
    expectedOrigin: settings.passkeyOrigins,
    expectedRPID: settings.passkeyRelyingPartyId,
    requireUserVerification: true,
  };
}
