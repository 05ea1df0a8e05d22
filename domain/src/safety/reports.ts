import type { Verdict } from '../contract/moderation';
import { SAFETY_LIMITS } from '../limits/safety';
import { REPORT_REASONS, type Decision, type Report, type ReportStatement } from '../model/safety';
import { DAY_MS } from '../time';

export function createReport(
  identity: Pick<Report, 'id' | 'reporterId' | 'reportedId' | 'reportedName'>,
  statement: ReportStatement,
): Report {
  return {
    ...identity,
    ...statement,
    priority: REPORT_REASONS.indexOf(statement.reason),
    statements: [statement],
    state: 'open',
    decision: null,
    decidedAt: null,
    enforcementDueAt: null,
  };
}

/** A repeat report can move its case up the queue, but never down. */
export function addStatement(report: Report, statement: ReportStatement): Report {
  const statements = [...report.statements, statement];
  const priority = REPORT_REASONS.indexOf(statement.reason);
  return priority < report.priority
    ? { ...report, statements, priority, reason: statement.reason }
    : { ...report, statements };
}

/** `filingTimes` is ascending. Returns 0 when the member may file a report at `now`. */
export function getReportDelayMs(filingTimes: readonly number[], now: number): number {
  const limitingTime = filingTimes.at(-SAFETY_LIMITS.maxReportsPerDay);
  return limitingTime === undefined ? 0 : Math.max(0, limitingTime + DAY_MS - now);
}

export function involvesMember(report: Report, userId: string): boolean {
  return report.reporterId === userId || report.reportedId === userId;
}

export function createDecision(report: Report, verdict: Verdict, now: number): Decision {
  return {
    action: verdict.action,
    reason: verdict.action === 'dismiss' ? report.reason : verdict.reason,
    suspensionEndsAt: verdict.action === 'suspend' ? now + verdict.days * DAY_MS : null,
    isReversed: false,
  };
}
