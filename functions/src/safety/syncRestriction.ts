import { SAFETY_LIMITS } from '@daylit/domain/limits/safety';
import type { Restriction } from '@daylit/domain/model/safety';
import { findRestriction, getMemberStatus } from '@daylit/domain/safety/restrictions';
import { compact } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { syncMemberIndex } from '../discovery/syncMemberIndex';
import { endAllMatches } from '../matches/endMatch';
import { getDeletedMembers, getNotices, getUpheldReports } from './collections';
import { isMemberToken } from './memberTokens';

/**
 * Derives a member's status from their upheld reports, so overlapping sanctions and reversals apply
 * in any order. It uses transactions, because a precondition cannot protect the result of a query.
 */
export async function syncRestriction(context: ServerContext, subjectId: string): Promise<void> {
  if (isMemberToken(subjectId)) return updateSignInRetention(context, subjectId);
  const restriction = await updateMemberStatus(context, subjectId);
  await syncMemberIndex(context, subjectId);
  if (restriction?.kind === 'ban') await endAllMatches(context, subjectId);
  if (restriction === null) await deleteLiftedNotice(context, subjectId);
}

function getRestrictionNoticeRef(context: ServerContext, userId: string) {
  return getNotices(context).doc(`restriction_${userId}`);
}

/** The last step, because the notice is what makes `liftSuspensions` repeat an interrupted run. */
function deleteLiftedNotice(context: ServerContext, userId: string): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(context.collections.users.doc(userId))).data();
    if (user?.status === 'active') transaction.delete(getRestrictionNoticeRef(context, userId));
  });
}

async function readRestriction(
  context: ServerContext,
  transaction: Transaction,
  subjectId: string,
): Promise<Restriction | null> {
  const reports = await transaction.get(getUpheldReports(context, subjectId));
  const decisions = compact(reports.docs.map((report) => report.data().decision));
  return findRestriction(decisions, context.ports.clock.getTime());
}

function updateMemberStatus(context: ServerContext, userId: string): Promise<Restriction | null> {
  const userRef = context.collections.users.doc(userId);
  const noticeRef = getRestrictionNoticeRef(context, userId);
  return context.firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(userRef)).data();
    if (!user || user.status === 'deleted') return null;

    const restriction = await readRestriction(context, transaction, userId);
    transaction.update(userRef, { status: getMemberStatus(restriction) });
    if (restriction) {
      const createdAt = context.ports.clock.getTime();
      transaction.set(noticeRef, { ...restriction, id: noticeRef.id, userId, createdAt });
    }
    return restriction;
  });
}

function updateSignInRetention(context: ServerContext, token: string): Promise<void> {
  const deletedMemberRef = getDeletedMembers(context).doc(token);
  return context.firestore.runTransaction(async (transaction) => {
    const deletedMember = (await transaction.get(deletedMemberRef)).data();
    if (!deletedMember) return;
    const restriction = await readRestriction(context, transaction, token);
    const expiry = new Date(deletedMember.deletedAt + SAFETY_LIMITS.deletedSignInRetentionMs);
    transaction.update(deletedMemberRef, { deleteAt: restriction?.kind === 'ban' ? null : expiry });
  });
}
