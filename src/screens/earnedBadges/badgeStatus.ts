import { evaluateEngaged, type ReplyRecord } from '@daylit/domain/earnedBadges/criteria';
import { getNextLevelProgress } from '@daylit/domain/earnedBadges/progression';
import { EARNED_BADGE_LIMITS as LIMITS } from '@daylit/domain/limits/earnedBadges';
import type { EarnedBadge } from '@daylit/domain/model/earnedBadges';
import { DAY_MS } from '@daylit/domain/time';
import { formatCount } from '../../utils/formatCount';

interface BadgeStatus {
  text: string;
  fraction: number;
}

export function getLevelStatus(badge: EarnedBadge): BadgeStatus {
  const progress = getNextLevelProgress(badge);
  if (!progress) return { text: 'Top level reached', fraction: 1 };
  const { remainingNights, nextLevel, fraction } = progress;
  return { text: `${formatCount(remainingNights, 'night')} to level ${nextLevel}`, fraction };
}

export function getEngagedStatus(replies: ReplyRecord): BadgeStatus {
  const outcome = evaluateEngaged(replies);
  if (outcome === 'unchanged') return { text: 'No new chats to count yet', fraction: 0 };
  const { timelyReplyCount, conversationCount } = replies;
  const summary = `Replied in ${timelyReplyCount} of ${formatCount(conversationCount, 'chat')}`;
  return {
    text: outcome === 'failed' ? `${summary}. Reach ${LIMITS.minReplyPercent}%.` : summary,
    fraction: timelyReplyCount / conversationCount,
  };
}

export function getRespectfulStatus(
  badge: EarnedBadge,
  { createdAt, revocationEndsAt }: { createdAt: number; revocationEndsAt: number },
  now: number,
): BadgeStatus {
  const formatWait = (endsAt: number) => formatCount(Math.ceil((endsAt - now) / DAY_MS), 'day');
  if (now < revocationEndsAt) {
    return {
      text: `Lost after a report. Earn it again in ${formatWait(revocationEndsAt)}.`,
      fraction: 0,
    };
  }
  const eligibleAt = createdAt + LIMITS.minRespectfulAccountAgeMs;
  if (now < eligibleAt) {
    return {
      text: `Unlocks in ${formatWait(eligibleAt)}`,
      fraction: (now - createdAt) / LIMITS.minRespectfulAccountAgeMs,
    };
  }
  return getLevelStatus(badge);
}
