import * as logger from 'firebase-functions/logger';
import { once } from 'node:events';
import { listEarnedBadgeRefs } from '../badges/readEarnedBadges';
import { deleteBillingData } from '../billing/deleteBillingData';
import { deleteChatData } from '../chat/deleteChatData';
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
import { getPendingDeletions } from './pendingDeletions';

/** Below the callable's timeout, which deleting a long history can exceed. */
const REPLY_TIMEOUT_MS = 20_000;

/** Succeeds once the deletion is accepted. `resumeDeletions` completes a failed or slow one. */
export async function deleteAccount(context: AccountContext) {
  const { userId, now } = context;
  await commitOptimistically(context, async (batch) => {
    const user = await context.collections.users.doc(userId).get();
    if (user.exists) updateIfUnchanged(batch, user, { status: 'deleted' });
    batch.set(getPendingDeletions(context).doc(userId), { requestedAt: now });
  });
  const completion = completeDeletion(context, userId).catch((error: unknown) => {
    logger.error('An account deletion failed and stays pending', error);
  });
  await Promise.race([completion, once(AbortSignal.timeout(REPLY_TIMEOUT_MS), 'abort')]);
  return {};
}

/** Every step is safe to repeat, so a resumed deletion starts from the first. */
export async function completeDeletion(context: ServerContext, userId: string): Promise<void> {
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
