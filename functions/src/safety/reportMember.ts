import { SAFETY_LIMITS } from '@daylit/domain/limits/safety';
import { getMatchId } from '@daylit/domain/model/matching';
import type { Report } from '@daylit/domain/model/safety';
import { Refusal } from '@daylit/domain/refusal';
import { addStatement, createReport } from '@daylit/domain/safety/reports';
import { getRetryDelayMs } from '@daylit/domain/slidingWindows';
import { DAY_MS } from '@daylit/domain/time';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { AccountContext } from '../core/context';
import { readDocuments } from '../core/documents';
import type { ParsedInput } from '../core/handlerTypes';
import { commitOnce } from '../core/idempotency';
import { updateIfUnchanged, writeIfUnchanged } from '../core/optimisticCommit';
import { blockMember } from './blocks';
import { getDeletedMembers, getReportQuotas, getReports, signalCaseChange } from './collections';
import { writeEvidence } from './evidence';
import {
  assertRequesterExists,
  getMemberToken,
  getTokenName,
  readExistingMember,
} from './memberTokens';

const REPORT_LIMIT = { maxCalls: SAFETY_LIMITS.maxReportsPerDay, windowMs: DAY_MS };

type ReportInput = ParsedInput<'reportMember'>;
type ReportSubject = Pick<Report, 'reportedId' | 'reportedName'>;

export async function reportMember(context: AccountContext, input: ReportInput) {
  // The block commits first, under its own receipt, so it holds even if the report is refused.
  await blockMember({ ...context, operation: 'blockMember' }, input);
  return commitOnce(context, async (batch) => {
    await assertRequesterExists(context, batch);
    await chargeReportQuota(context, batch);
    const subject = await findSubject(context, batch, input.userId);
    if (subject) await writeReport(context, batch, subject, input);
    return {};
  });
}

/** The quota's precondition also serializes a member's reports, so a pair gets one open case. */
async function chargeReportQuota(context: AccountContext, batch: WriteBatch): Promise<void> {
  const snapshot = await getReportQuotas(context).doc(context.userId).get();
  const filingTimes = snapshot.data()?.filingTimes ?? [];
  const retryAfterMs = getRetryDelayMs(filingTimes, [REPORT_LIMIT], context.now);
  if (retryAfterMs > 0) throw new Refusal('reportLimit', { retryAfterMs });
  writeIfUnchanged(batch, snapshot, {
    filingTimes: [...filingTimes, context.now].slice(-REPORT_LIMIT.maxCalls),
  });
}

/** A deleted member can be reported by a former match, until their conversation is purged. */
async function findSubject(
  context: AccountContext,
  batch: WriteBatch,
  targetId: string,
): Promise<ReportSubject | undefined> {
  const target = await readExistingMember(context, batch, targetId);
  if (target) return { reportedId: targetId, reportedName: target.name };

  const token = getMemberToken(context, targetId);
  const [match, deletedMember] = await readDocuments(context, [
    context.collections.matches.doc(getMatchId(context.userId, targetId)),
    getDeletedMembers(context).doc(token),
  ]);
  if (!match.exists) return undefined;
  const reportedId = deletedMember.data()?.subjectId ?? token;
  const rejoinedMember = await readExistingMember(context, batch, reportedId);
  return { reportedId, reportedName: rejoinedMember?.name ?? getTokenName(reportedId) };
}

async function writeReport(
  context: AccountContext,
  batch: WriteBatch,
  subject: ReportSubject,
  { userId: targetId, reason, text }: ReportInput,
): Promise<void> {
  const statement = { reason, text, createdAt: context.now };
  const openReports = await getReports(context)
    .where('reporterId', '==', context.userId)
    .where('reportedId', '==', subject.reportedId)
    .where('state', '==', 'open')
    .get();
  const [openReport] = openReports.docs;

  if (openReport) {
    const report = addStatement(openReport.data(), statement);
    if (report.statements.length > SAFETY_LIMITS.maxStatementsPerCase) {
      throw new Refusal('caseFull');
    }
    updateIfUnchanged(batch, openReport, report);
  } else {
    const reportRef = getReports(context).doc();
    const identity = { id: reportRef.id, reporterId: context.userId, ...subject };
    batch.create(reportRef, createReport(identity, statement));
    await writeEvidence(context, batch, { reportId: reportRef.id, targetId });
  }
  signalCaseChange(context, batch);
}
