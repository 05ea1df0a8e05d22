import type { Verdict } from '../contract/moderation';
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
