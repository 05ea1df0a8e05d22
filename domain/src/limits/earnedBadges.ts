import { DAY_MS, HOUR_MS } from '../time';

export const EARNED_BADGE_LIMITS = {
  /** Qualifying nights, indexed by level. */
  nightsByLevel: [0, 1, 30, 90],
  activityWindowDays: 7,
  minActiveDays: 5,
  conversationWindowMs: 30 * DAY_MS,
  replyDeadlineMs: 48 * HOUR_MS,
  minReplyPercent: 70,
  minRespectfulAccountAgeMs: 7 * DAY_MS,
  upheldReportWindowMs: 60 * DAY_MS,
} as const;
