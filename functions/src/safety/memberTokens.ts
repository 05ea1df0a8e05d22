import type { User } from '@daylit/domain/model/user';
import { Refusal } from '@daylit/domain/refusal';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { AccountContext, ServerContext } from '../core/context';
import { findUser } from '../core/findUser';
import { createKeyedHash } from '../core/keyedHash';
import { requireUnchanged } from '../core/optimisticCommit';

/** No user id contains a colon. */
const TOKEN_PREFIX = 'deleted:';
const NAME_SUFFIX_LENGTH = 6;

/**
 * Replaces a deleted member's id. It is a keyed hash of that random id, so a resumed deletion and a
 * later report about an ended conversation arrive at the same token.
 */
export function getMemberToken(context: ServerContext, userId: string): string {
  return TOKEN_PREFIX + createKeyedHash(context, `member:${userId}`);
}

export function isMemberToken(id: string): boolean {
  return id.startsWith(TOKEN_PREFIX);
}

export function getTokenName(token: string): string {
  return `Deleted member ${token.slice(-NAME_SUFFIX_LENGTH)}`;
}

/** Undefined for a deleted or unknown id. Fails `batch` if the member's deletion commits first. */
export async function readExistingMember(
  context: ServerContext,
  batch: WriteBatch,
  userId: string,
): Promise<User | undefined> {
  const snapshot = await findUser(context, userId);
  if (snapshot) requireUnchanged(batch, snapshot);
  return snapshot?.data();
}

/** Keeps a request that races the requester's deletion from storing their id again. */
export async function assertRequesterExists(context: AccountContext, batch: WriteBatch) {
  const requester = await readExistingMember(context, batch, context.userId);
  if (!requester) throw new Refusal('profileRequired');
}
