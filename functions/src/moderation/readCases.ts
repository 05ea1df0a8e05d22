import type { Evidence, Report } from '@daylit/domain/model/safety';
import { involvesMember } from '@daylit/domain/safety/reports';
import type { Query } from 'firebase-admin/firestore';
import type { AccountContext } from '../core/context';
import type { ParsedInput } from '../core/handlerTypes';
import { createImageLinks } from '../photos/imageLinks';
import { getReports } from '../safety/collections';
import { readCaseAuditRows } from './auditLog';
import { requireCase } from './caseAccess';
import { readVisiblePage } from './readVisiblePage';

async function countReports(query: Query<Report>): Promise<number> {
  return (await query.count().get()).data().count;
}

function omitOwnCases(context: AccountContext, reports: Report[]): Report[] {
  return reports.filter((report) => !involvesMember(report, context.userId));
}

export async function countOpenCases(context: AccountContext) {
  const openReports = getReports(context).where('state', '==', 'open');
  const [totalCount, filedCount, receivedCount] = await Promise.all([
    countReports(openReports),
    countReports(openReports.where('reporterId', '==', context.userId)),
    countReports(openReports.where('reportedId', '==', context.userId)),
  ]);
  return { openCount: Math.max(0, totalCount - filedCount - receivedCount) };
}

/** Open cases come by severity and then oldest first; closed ones by latest decision. */
export function listCases(
  context: AccountContext,
  { state, reason, cursor }: ParsedInput<'listCases'>,
) {
  const inState = getReports(context).where('state', '==', state);
  const filtered = reason === null ? inState : inState.where('reason', '==', reason);
  return readVisiblePage(
    state === 'open'
      ? filtered.orderBy('priority').orderBy('createdAt')
      : filtered.orderBy('decidedAt', 'desc'),
    cursor === null ? null : getReports(context).doc(cursor),
    (reports) => omitOwnCases(context, reports),
  );
}

export async function getCase(context: AccountContext, { reportId }: ParsedInput<'getCase'>) {
  const { report, evidenceSnapshot } = await requireCase(context, reportId);
  const storedEvidence = evidenceSnapshot.data();
  const [member, evidence, history, auditRows] = await Promise.all([
    context.collections.users.doc(report.reportedId).get(),
    storedEvidence ? addImageLinks(context, storedEvidence) : null,
    readMemberHistory(context, report),
    readCaseAuditRows(context, reportId),
  ]);
  const memberStatus = member.data()?.status ?? 'deleted';
  return { summary: report, memberStatus, evidence, history, auditRows };
}

async function addImageLinks(context: AccountContext, evidence: Evidence) {
  const images = evidence.images.map(async (image) => ({
    ...image,
    links: await createImageLinks(context, image.storagePath),
  }));
  return { ...evidence, images: await Promise.all(images) };
}

async function readMemberHistory(context: AccountContext, { id, reportedId }: Report) {
  const { items } = await readVisiblePage(
    getReports(context).where('reportedId', '==', reportedId).orderBy('createdAt', 'desc'),
    null,
    (reports) => omitOwnCases(context, reports).filter((report) => report.id !== id),
  );
  return items;
}
