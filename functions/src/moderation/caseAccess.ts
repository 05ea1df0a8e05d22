import { Refusal } from '@daylit/domain/refusal';
import { involvesMember } from '@daylit/domain/safety/reports';
import type { AccountContext } from '../core/context';
import { readDocuments } from '../core/documents';
import { getReportEvidence, getReports } from '../safety/collections';

/** A case that involves the moderator gets the same refusal as one that does not exist. */
export async function requireCase(context: AccountContext, reportId: string) {
  const [reportSnapshot, evidenceSnapshot] = await readDocuments(context, [
    getReports(context).doc(reportId),
    getReportEvidence(context).doc(reportId),
  ]);
  const report = reportSnapshot.data();
  if (!report || involvesMember(report, context.userId)) throw new Refusal('caseUnavailable');
  return { report, reportSnapshot, evidenceSnapshot };
}
