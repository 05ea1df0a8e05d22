import type { Block, Evidence, Report } from '@daylit/domain/model/safety';
import { replaceName } from '@daylit/domain/safety/replaceName';
import type { Query } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { deleteQueryResults, iteratePages, readDocuments, requireData } from '../core/documents';
import { commitOptimistically, updateIfUnchanged } from '../core/optimisticCommit';
import { writeBlockRemoval } from './blocks';
import {
  getAuditLog,
  getDeletedMembers,
  getNotices,
  getReportEvidence,
  getReportQuotas,
  getReports,
  signalCaseChange,
} from './collections';
import { purgeEvidence } from './evidence';
import { getMemberToken, getTokenName } from './memberTokens';
import { syncRestriction } from './syncRestriction';

/** Removing a block takes three writes. */
const BLOCK_PAGE_SIZE = 100;

interface DeletedIdentity {
  userId: string;
  name: string;
  token: string;
}

/**
 * Call after the status `deleted` is stored, while the user document still has its name, and before
 * `deleteDiscoveryData`, because removing a block writes to both seen lists. Resumable.
 */
export async function anonymizeSafetyRecords(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const { users, blocks } = context.collections;
  const name = (await users.doc(userId).get()).data()?.name ?? '';
  const token = getMemberToken(context, userId);

  for (const query of [
    getReports(context).where('reporterId', '==', userId),
    getReports(context).where('reportedId', '==', userId),
  ]) {
    for await (const reports of iteratePages(query)) {
      for (const { id } of reports) await anonymizeCase(context, id, { userId, name, token });
    }
  }
  for await (const entries of iteratePages(
    getAuditLog(context).where('moderatorId', '==', userId),
  )) {
    await Promise.all(entries.map((entry) => entry.ref.update({ moderatorId: token })));
  }
  const predecessors = await getDeletedMembers(context).where('subjectId', '==', userId).get();
  await Promise.all(predecessors.docs.map(({ ref }) => ref.update({ subjectId: token })));
  await syncRestriction(context, token);

  await deleteBlocks(context, blocks.where('blockerId', '==', userId));
  await deleteBlocks(context, blocks.where('blockedId', '==', userId));
  // After the reports, because deciding a report that still holds `userId` creates a notice.
  await deleteQueryResults(getNotices(context).where('userId', '==', userId));
  await getReportQuotas(context).doc(userId).delete();
}

async function anonymizeCase(context: ServerContext, reportId: string, identity: DeletedIdentity) {
  const isClosed = await commitOptimistically(context, async (batch) => {
    const [reportSnapshot, evidenceSnapshot] = await readDocuments(context, [
      getReports(context).doc(reportId),
      getReportEvidence(context).doc(reportId),
    ]);
    const report = requireData(reportSnapshot);
    const evidence = evidenceSnapshot.data();
    const auditEntries = await getAuditLog(context).where('reportId', '==', reportId).get();

    updateIfUnchanged(batch, reportSnapshot, anonymizeReport(report, identity));
    if (evidence) {
      updateIfUnchanged(batch, evidenceSnapshot, anonymizeEvidence(evidence, report, identity));
    }
    for (const entry of auditEntries.docs) {
      updateIfUnchanged(batch, entry, { note: anonymizeText(entry.data().note, identity) });
    }
    signalCaseChange(context, batch);
    return report.state !== 'open';
  });
  if (isClosed) await purgeEvidence(context, reportId);
}

function anonymizeText(text: string, { name, token }: DeletedIdentity): string {
  return replaceName(text, name, `[${getTokenName(token)}]`);
}

function anonymizeTexts<Item extends { text: string }>(items: Item[], identity: DeletedIdentity) {
  return items.map((item) => ({ ...item, text: anonymizeText(item.text, identity) }));
}

function anonymizeReport(report: Report, identity: DeletedIdentity): Partial<Report> {
  const { userId, token } = identity;
  return {
    text: anonymizeText(report.text, identity),
    statements: anonymizeTexts(report.statements, identity),
    ...(report.reporterId === userId && { reporterId: token }),
    ...(report.reportedId === userId && { reportedId: token, reportedName: getTokenName(token) }),
  };
}

function anonymizeEvidence(
  { profile, images, messages }: Evidence,
  report: Report,
  identity: DeletedIdentity,
): Evidence {
  return {
    profile: profile && { ...profile, bio: anonymizeText(profile.bio, identity) },
    images: report.reportedId === identity.userId ? [] : images,
    messages: anonymizeTexts(messages, identity),
    // Due at once, so the purge job completes a deletion that is interrupted after this write.
    purgeAt: report.state === 'open' ? null : 0,
  };
}

async function deleteBlocks(context: ServerContext, query: Query<Block>): Promise<void> {
  for await (const snapshots of iteratePages(query, BLOCK_PAGE_SIZE)) {
    const batch = context.firestore.batch();
    for (const snapshot of snapshots) writeBlockRemoval(context, batch, snapshot.data());
    await batch.commit();
  }
}
