import type { AuditRow } from '@daylit/domain/contract/moderation';
import type { AuditEntry } from '@daylit/domain/model/safety';
import { involvesMember } from '@daylit/domain/safety/reports';
import { sortBy, uniq } from 'es-toolkit';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { AccountContext } from '../core/context';
import { readDocuments, readQuery } from '../core/documents';
import type { ParsedInput } from '../core/handlerTypes';
import { getAuditLog, getReports, signalCaseChange } from '../safety/collections';
import { readVisiblePage } from './readVisiblePage';

/** Add to the batch of the action itself, so that no action goes unlogged. */
export function writeAuditEntry(
  context: AccountContext,
  batch: WriteBatch,
  entry: Pick<AuditEntry, 'reportId' | 'action' | 'note'>,
): void {
  const entryRef = getAuditLog(context).doc();
  batch.create(entryRef, {
    ...entry,
    id: entryRef.id,
    moderatorId: context.userId,
    createdAt: context.now,
  });
  signalCaseChange(context, batch);
}

/** Newest first. */
export function listAuditLog(context: AccountContext, { cursor }: ParsedInput<'listAuditLog'>) {
  return readVisiblePage(
    getAuditLog(context).orderBy('createdAt', 'desc'),
    cursor === null ? null : getAuditLog(context).doc(cursor),
    (entries) => createVisibleRows(context, entries),
  );
}

/** Oldest first. */
export async function readCaseAuditRows(context: AccountContext, reportId: string) {
  const entries = await readQuery(getAuditLog(context).where('reportId', '==', reportId));
  return createVisibleRows(context, sortBy(entries, ['createdAt']));
}

async function createVisibleRows(
  context: AccountContext,
  entries: AuditEntry[],
): Promise<AuditRow[]> {
  const reportRefs = entries.map((entry) => getReports(context).doc(entry.reportId));
  const moderatorIds = uniq(entries.map((entry) => entry.moderatorId));
  const [reports, { users: moderators }] = await Promise.all([
    readDocuments(context, reportRefs),
    context.auth.getUsers(moderatorIds.map((uid) => ({ uid }))),
  ]);
  return entries.flatMap((entry, index) => {
    const report = reports[index]?.data();
    if (!report || involvesMember(report, context.userId)) return [];
    const moderatorEmail = moderators.find(({ uid }) => uid === entry.moderatorId)?.email ?? null;
    return [{ ...entry, reportedName: report.reportedName, moderatorEmail }];
  });
}
