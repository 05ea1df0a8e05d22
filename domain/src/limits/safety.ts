import { DAY_MS } from '../time';

export const SAFETY_LIMITS = {
  maxReportTextLength: 500,
  maxReportsPerDay: 20,
  /** Reports by one member about another that an open case can hold. */
  maxStatementsPerCase: 50,
  evidenceMessageCount: 100,
  /** How long a closed case keeps its evidence, so that the decision can be appealed. */
  closedEvidenceRetentionMs: 90 * DAY_MS,
  suspensionDays: [1, 7, 30],
  deletedSignInRetentionMs: 90 * DAY_MS,
  maxModeratorNoteLength: 1000,
  blockListPageSize: 50,
  consolePageSize: 25,
} as const;
