import { EARNED_BADGE_LIMITS } from '../limits/earnedBadges';
import { getEarnedBadgeId, type EarnedBadge, type EarnedBadgeType } from '../model/earnedBadges';
import { getUtcDate } from '../time';
import type { NightOutcome } from './criteria';

const { nightsByLevel } = EARNED_BADGE_LIMITS;

/** Stands for a badge that has no document yet. */
export function createUnearnedBadge(userId: string, type: EarnedBadgeType): EarnedBadge {
  const id = getEarnedBadgeId(userId, type);
  return {
    id,
    userId,
    type,
    level: 0,
    qualifyingNights: 0,
    earnedAt: 0,
    revokedAt: null,
    lastEvaluatedDate: '',
  };
}

/** The fields that a night changes; null when it changes none or was already applied. */
export function applyNight(
  badge: EarnedBadge,
  outcome: NightOutcome,
  now: number,
): Partial<EarnedBadge> | null {
  const lastEvaluatedDate = getUtcDate(now);
  if (badge.lastEvaluatedDate === lastEvaluatedDate) return null;
  const changes = getChanges(badge, outcome, now);
  return changes && { ...changes, lastEvaluatedDate };
}

function getChanges(
  badge: EarnedBadge,
  outcome: NightOutcome,
  now: number,
): Partial<EarnedBadge> | null {
  const isHeld = badge.level > 0 && badge.revokedAt === null;
  if (outcome === 'qualified') {
    const qualifyingNights = isHeld ? badge.qualifyingNights + 1 : 1;
    const level = nightsByLevel.findLastIndex((nights) => nights <= qualifyingNights);
    return { level, qualifyingNights, earnedAt: isHeld ? badge.earnedAt : now, revokedAt: null };
  }
  if (badge.level === 0) return null;
  // A revoked badge keeps its level for as long as the report counts, so a reversal can restore it.
  if (outcome === 'revoked') return isHeld ? { revokedAt: now } : null;
  if (!isHeld) return { level: 0, qualifyingNights: 0 };
  if (outcome === 'unchanged') return null;

  const level = badge.level - 1;
  return {
    level,
    qualifyingNights: nightsByLevel[level] ?? 0,
    revokedAt: level === 0 ? now : null,
  };
}

/** Null at the highest level. */
export function getNextLevelProgress(badge: EarnedBadge) {
  const { level, qualifyingNights } =
    badge.revokedAt === null ? badge : { level: 0, qualifyingNights: 0 };
  const requiredNights = nightsByLevel[level + 1];
  if (requiredNights === undefined) return null;
  return {
    nextLevel: level + 1,
    remainingNights: requiredNights - qualifyingNights,
    fraction: qualifyingNights / requiredNights,
  };
}
