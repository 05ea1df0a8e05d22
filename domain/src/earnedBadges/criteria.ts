import { range } from 'es-toolkit';
import { EARNED_BADGE_LIMITS as LIMITS } from '../limits/earnedBadges';
import { getPeerId, type Match } from '../model/matching';
import { DAY_MS, getUtcDate } from '../time';

export type NightOutcome = 'qualified' | 'failed' | 'unchanged' | 'revoked';

export interface ReplyRecord {
  conversationCount: number;
  timelyReplyCount: number;
}

function subtractDays(date: string, dayCount: number): string {
  return getUtcDate(Date.parse(date) - dayCount * DAY_MS);
}

/** Oldest first. An unfinished day counts only once the member has been active on it. */
export function listActivityWindow(activeDates: readonly string[], localDate: string) {
  const lastDate = activeDates.includes(localDate) ? localDate : subtractDays(localDate, 1);
  return range(LIMITS.activityWindowDays - 1, -1, -1).map((daysAgo) => {
    const date = subtractDays(lastDate, daysAgo);
    return { date, isActive: activeDates.includes(date) };
  });
}

export function evaluateActive(activeDates: readonly string[], localDate: string): NightOutcome {
  const activeDays = listActivityWindow(activeDates, localDate).filter((day) => day.isActive);
  return activeDays.length >= LIMITS.minActiveDays ? 'qualified' : 'failed';
}

/** Ended matches do not count, so ignoring a harasser costs nothing. */
export function countReplies(userId: string, matches: readonly Match[], now: number): ReplyRecord {
  const record = { conversationCount: 0, timelyReplyCount: 0 };
  for (const match of matches) {
    if (match.state !== 'active' || !match.userIds.includes(userId)) continue;
    const receivedAt = match.firstMessageAt[getPeerId(match, userId)];
    if (receivedAt === undefined || now - receivedAt > LIMITS.conversationWindowMs) continue;

    const deadline = receivedAt + LIMITS.replyDeadlineMs;
    const repliedAt = match.firstReplyAt[userId];
    if (repliedAt !== undefined || now > deadline) record.conversationCount += 1;
    if (repliedAt !== undefined && repliedAt <= deadline) record.timelyReplyCount += 1;
  }
  return record;
}

export function evaluateEngaged({
  conversationCount,
  timelyReplyCount,
}: ReplyRecord): NightOutcome {
  if (conversationCount === 0) return 'unchanged';
  return timelyReplyCount * 100 >= conversationCount * LIMITS.minReplyPercent
    ? 'qualified'
    : 'failed';
}

/** The time at which the last upheld report stops counting; 0 when there is none. */
export function getRevocationEnd(upheldTimes: readonly number[]): number {
  return Math.max(0, ...upheldTimes.map((upheldAt) => upheldAt + LIMITS.upheldReportWindowMs));
}

export function evaluateRespectful(
  member: { createdAt: number; activeDates: readonly string[]; revocationEndsAt: number },
  localDate: string,
  now: number,
): NightOutcome {
  if (now < member.revocationEndsAt) return 'revoked';
  const isOldEnough = now - member.createdAt >= LIMITS.minRespectfulAccountAgeMs;
  // Each night judges the last finished day, so no active day counts twice.
  const wasActive = member.activeDates.includes(subtractDays(localDate, 1));
  return isOldEnough && wasActive ? 'qualified' : 'unchanged';
}
