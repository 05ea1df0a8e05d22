import * as logger from 'firebase-functions/logger';
import { listEarnedBadgeRefs } from '../badges/readEarnedBadges';
import { deleteBillingData } from '../billing/deleteBillingData';
import { deleteChatData } from '../chat/deleteChatData';
import { getCollection } from '../core/collections';
import type { AccountContext, ServerContext } from '../core/context';
import { deleteQueryResults } from '../core/documents';
import { getOperationReceipts } from '../core/idempotency';
import { commitOptimistically, updateIfUnchanged } from '../core/optimisticCommit';
import { deleteDiscoveryData } from '../discovery/deleteDiscoveryData';
import { syncMemberIndex } from '../discovery/syncMemberIndex';
import { endAllMatches } from '../matches/endMatch';
import { getPushTokens } from '../notifications/pushTokens';
import { deleteMemberImages } from '../photos/deleteMemberImages';
import { anonymizeSafetyRecords } from '../safety/anonymizeSafetyRecords';
import { retainSanctions } from '../safety/deletedMembers';
import { findAuthAccount } from '../signIn/authAccounts';
import { deleteSignInData } from '../signIn/deleteSignInData';

/** By user id: deletions that have been accepted and are not yet complete. */
export function getPendingDeletions(context: ServerContext) {
  return getCollection<{ requestedAt: number }>(context.firestore, 'pendingDeletions');
}

export async function deleteAccount(context: AccountContext) {
  const { userId, now } = context;
  await commitOptimistically(context, async (batch) => {
    const user = await context.collections.users.doc(userId).get();
    if (user.exists) updateIfUnchanged(batch, user, { status: 'deleted' });
    batch.set(getPendingDeletions(context).doc(userId), { requestedAt: now });
  });
  await attemptDeletion(context, userId);
  return {};
}

/** A failure leaves the deletion pending, for the `resumeDeletions` job. */
export async function attemptDeletion(context: ServerContext, userId: string): Promise<void> {
  try {
    await runDeletionSteps(context, userId);
  } catch (error) {
    logger.error('An account deletion failed and stays pending', error);
  }
}

/** Every step is safe to repeat, so a resumed deletion starts from the first. */
async function runDeletionSteps(context: ServerContext, userId: string): Promise<void> {
  await syncMemberIndex(context, userId);
  await endAllMatches(context, userId);
  await retainSanctions(context, userId);
  // Before the sign-in is deleted, so that the member cannot rejoin without their sanctions.
  await anonymizeSafetyRecords(context, userId);
  await deleteSignInData(context, userId);
  if (await findAuthAccount(context, { uid: userId })) await context.auth.deleteUser(userId);

  await deleteChatData(context, userId);
  await deleteMemberImages(context, userId);
  await deleteBillingData(context, userId);
  await deleteDiscoveryData(context, userId);
  await deleteQueryResults(getPushTokens(context).where('userId', '==', userId));
  await deleteQueryResults(getOperationReceipts(context).where('userId', '==', userId));

  const batch = context.firestore.batch();
  for (const badgeRef of listEarnedBadgeRefs(context, [userId])) batch.delete(badgeRef);
  batch.delete(context.collections.roles.doc(userId));
  batch.delete(context.collections.users.doc(userId));
  batch.delete(getPendingDeletions(context).doc(userId));
  await batch.commit();
}
