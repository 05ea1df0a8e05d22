import { SAFETY_LIMITS } from '@daylit/domain/limits/safety';
import { compact, uniq } from 'es-toolkit';
import type { ServerContext } from '../core/context';
import { iteratePages, requireData } from '../core/documents';
import { createKeyedHash } from '../core/keyedHash';
import { findAuthAccount } from '../signIn/authAccounts';
import { getDeletedMembers, getReports, signalCaseChange } from './collections';
import { getMemberToken, isMemberToken } from './memberTokens';
import { syncRestriction } from './syncRestriction';

const { deletedSignInRetentionMs } = SAFETY_LIMITS;

/** Empty once the Auth account is deleted. */
async function readSignInHashes(context: ServerContext, userId: string): Promise<string[]> {
  const account = await findAuthAccount(context, { uid: userId });
  if (!account) return [];
  const identifiers = compact([
    account.email?.toLowerCase(),
    account.phoneNumber,
    ...account.providerData.map(({ providerId, uid }) => `${providerId}:${uid}`),
  ]);
  return uniq(identifiers).map((identifier) => createKeyedHash(context, `signIn:${identifier}`));
}

/**
 * Keeps keyed hashes of the sign-in of a member who is being deleted, even without a sanction,
 * because their conversations stay reportable. Call before `anonymizeSafetyRecords`, while the Auth
 * account exists. Safe to repeat.
 */
export async function retainSanctions(context: ServerContext, userId: string): Promise<void> {
  const token = getMemberToken(context, userId);
  const deletedMemberRef = getDeletedMembers(context).doc(token);
  const signInHashes = await readSignInHashes(context, userId);
  if (signInHashes.length === 0 || (await deletedMemberRef.get()).exists) return;
  const deletedAt = context.ports.clock.getTime();
  const deleteAt = new Date(deletedAt + deletedSignInRetentionMs);
  await deletedMemberRef.set({ signInHashes, subjectId: token, deletedAt, deleteAt });
}

/** Gives a new profile the cases of deleted accounts with the same sign-in. Safe to repeat. */
export async function applyRetainedSanctions(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const signInHashes = await readSignInHashes(context, userId);
  if (signInHashes.length === 0) return;
  const predecessors = await getDeletedMembers(context)
    .where('signInHashes', 'array-contains-any', signInHashes)
    .get();
  if (predecessors.empty) return;

  const now = context.ports.clock.getTime();
  for (const predecessor of predecessors.docs) {
    const { subjectId, deletedAt, deleteAt } = predecessor.data();
    const expiresAt = deletedAt + deletedSignInRetentionMs;
    // TTL deletion can lag by a day.
    const isExpired = deleteAt !== null && expiresAt <= now;
    if (isExpired || !isMemberToken(subjectId)) continue;
    await reassignReports(context, subjectId, userId);
    await predecessor.ref.update({ subjectId: userId, deleteAt: new Date(expiresAt) });
  }
  await syncRestriction(context, userId);
}

/** Dismissed reports stay anonymous. */
async function reassignReports(context: ServerContext, token: string, userId: string) {
  const { name: reportedName } = requireData(await context.collections.users.doc(userId).get());
  const query = getReports(context)
    .where('reportedId', '==', token)
    .where('state', 'in', ['open', 'actioned']);
  for await (const reports of iteratePages(query)) {
    const batch = context.firestore.batch();
    for (const report of reports) batch.update(report.ref, { reportedId: userId, reportedName });
    signalCaseChange(context, batch);
    await batch.commit();
  }
}
