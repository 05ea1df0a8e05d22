import { DAY_MS } from '../time';

export const SAFETY_LIMITS = {
  maxReportTextLength: 500,
  maxReportsPerDay: 20,
  evidenceMessageCount: 100,
  suspensionDays: [1, 7, 30],
  deletedSignInRetentionMs: 90 * DAY_MS,
} as const;
