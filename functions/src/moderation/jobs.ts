import { MINUTE_MS } from '@daylit/domain/time';
import { processDueDocuments, type JobContext, type JobTable } from '../core/job';
import { getNotices, getReportEvidence, getReports } from '../safety/collections';
import { purgeEvidence } from '../safety/evidence';
import { syncRestriction } from '../safety/syncRestriction';
import { enforceDecision } from './enforceDecision';

/** Longer than a request can run, so the job never repeats the e-mail of a running decision. */
const ENFORCEMENT_GRACE_PERIOD_MS = 2 * MINUTE_MS;

function liftSuspensions(context: JobContext): Promise<void> {
  const query = getNotices(context).where('endsAt', '<=', context.now);
  return processDueDocuments(context, [query], (notice) =>
    syncRestriction(context, notice.data().userId),
  );
}

function resumeEnforcement(context: JobContext): Promise<void> {
  const latestDueTime = context.now - ENFORCEMENT_GRACE_PERIOD_MS;
  const query = getReports(context).where('enforcementDueAt', '<=', latestDueTime);
  return processDueDocuments(context, [query], (report) => enforceDecision(context, report.id));
}

function purgeClosedEvidence(context: JobContext): Promise<void> {
  const query = getReportEvidence(context).where('purgeAt', '<=', context.now);
  return processDueDocuments(context, [query], (evidence) => purgeEvidence(context, evidence.id));
}

export const moderationJobs = {
  liftSuspensions: { schedule: '*/5 * * * *', run: liftSuspensions },
  resumeEnforcement: { schedule: '*/5 * * * *', run: resumeEnforcement },
  purgeClosedEvidence: { schedule: '45 4 * * *', run: purgeClosedEvidence },
} satisfies JobTable;
