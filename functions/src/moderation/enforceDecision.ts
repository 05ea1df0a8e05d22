import type { Decision } from '@daylit/domain/model/safety';
import { DAY_MS } from '@daylit/domain/time';
import { isEqual } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { syncRespectfulBadge } from '../badges/respectful';
import type { ServerContext } from '../core/context';
import { requireData } from '../core/documents';
import { commitOptimistically, updateIfUnchanged } from '../core/optimisticCommit';
import { getReports, signalCaseChange } from '../safety/collections';
import { purgeEvidence } from '../safety/evidence';
import { isMemberToken } from '../safety/memberTokens';
import { syncRestriction } from '../safety/syncRestriction';
import { sendSanctionMail } from './sanctionMail';

const MAIL_RETRY_PERIOD_MS = DAY_MS;

/**
 * Applies the effects of a stored decision or reversal. `enforcementDueAt` is cleared last, so a
 * replay or the `resumeEnforcement` job completes an interrupted call.
 */
export async function enforceDecision(context: ServerContext, reportId: string): Promise<void> {
  const report = requireData(await getReports(context).doc(reportId).get());
  const { decision, enforcementDueAt, reportedId, reporterId } = report;
  if (decision === null || enforcementDueAt === null) return;
  const isSanction = decision.action !== 'dismiss';

  if (isSanction) {
    await syncRespectfulBadge(context, reportedId);
    await syncRestriction(context, reportedId);
  }
  if ([reportedId, reporterId].some(isMemberToken)) await purgeEvidence(context, reportId);
  if (isSanction && !isMemberToken(reportedId)) {
    try {
      await sendSanctionMail(context, reportedId, decision);
    } catch (error) {
      logger.error(`Could not send the sanction e-mail for report ${reportId}`, error);
      if (context.ports.clock.getTime() < enforcementDueAt + MAIL_RETRY_PERIOD_MS) return;
    }
  }
  await markEnforced(context, reportId, decision);
}

/** Leaves the enforcement due if the decision was reversed in the meantime. */
function markEnforced(context: ServerContext, reportId: string, decision: Decision): Promise<void> {
  return commitOptimistically(context, async (batch) => {
    const snapshot = await getReports(context).doc(reportId).get();
    if (!isEqual(snapshot.data()?.decision, decision)) return;
    updateIfUnchanged(batch, snapshot, { enforcementDueAt: null });
    signalCaseChange(context, batch);
  });
}
