import { SAFETY_LIMITS } from '@daylit/domain/limits/safety';
import { Refusal } from '@daylit/domain/refusal';
import { createDecision } from '@daylit/domain/safety/reports';
import type { AccountContext } from '../core/context';
import type { ParsedInput } from '../core/handlerTypes';
import { commitOnce } from '../core/idempotency';
import { updateIfUnchanged } from '../core/optimisticCommit';
import { getAnnouncementRef, writeAnnouncement } from '../safety/notices';
import { writeAuditEntry } from './auditLog';
import { requireCase } from './caseAccess';
import { enforceDecision } from './enforceDecision';

/** The report's precondition makes the first of two simultaneous decisions the only one. */
export async function decideCase(
  context: AccountContext,
  { reportId, verdict, note }: ParsedInput<'decideCase'>,
) {
  const { now } = context;
  await commitOnce(context, async (batch) => {
    const { report, reportSnapshot, evidenceSnapshot } = await requireCase(context, reportId);
    if (report.state !== 'open') throw new Refusal('caseAlreadyDecided');
    const isUpheld = verdict.action !== 'dismiss';

    updateIfUnchanged(batch, reportSnapshot, {
      state: isUpheld ? 'actioned' : 'dismissed',
      decision: createDecision(report, verdict, now),
      decidedAt: now,
      enforcementDueAt: now,
    });
    updateIfUnchanged(batch, evidenceSnapshot, {
      purgeAt: now + SAFETY_LIMITS.closedEvidenceRetentionMs,
    });
    writeAuditEntry(context, batch, { reportId, action: verdict.action, note });
    writeAnnouncement(
      context,
      batch,
      { userId: report.reporterId, sourceId: reportId },
      { kind: 'reportReview', reportedAt: report.createdAt, isUpheld },
    );
    if (verdict.action === 'warn') {
      writeAnnouncement(
        context,
        batch,
        { userId: report.reportedId, sourceId: reportId },
        { kind: 'warning', reason: verdict.reason },
      );
    }
    return {};
  });
  await enforceDecision(context, reportId);
  return {};
}

export async function reverseDecision(
  context: AccountContext,
  { reportId, note }: ParsedInput<'reverseDecision'>,
) {
  await commitOnce(context, async (batch) => {
    const { report, reportSnapshot } = await requireCase(context, reportId);
    if (report.state !== 'actioned' || !report.decision) throw new Refusal('noSanctionToReverse');

    updateIfUnchanged(batch, reportSnapshot, {
      state: 'dismissed',
      decision: { ...report.decision, isReversed: true },
      enforcementDueAt: context.now,
    });
    writeAuditEntry(context, batch, { reportId, action: 'reverse', note });
    batch.delete(getAnnouncementRef(context, 'warning', reportId));
    writeAnnouncement(
      context,
      batch,
      { userId: report.reportedId, sourceId: reportId },
      { kind: 'reversal' },
    );
    return {};
  });
  await enforceDecision(context, reportId);
  return {};
}
