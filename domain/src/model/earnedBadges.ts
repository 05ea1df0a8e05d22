export const EARNED_BADGE_TYPES = ['active', 'respectful', 'engaged'] as const;
export type EarnedBadgeType = (typeof EARNED_BADGE_TYPES)[number];

export type EarnedLevels = Record<EarnedBadgeType, number>;

/** `earnedBadges/{userId_type}` */
export interface EarnedBadge {
  id: string;
  userId: string;
  type: EarnedBadgeType;
  level: number;
  earnedAt: number;
  revokedAt: number | null;
  qualifyingNights: number;
  /** UTC date of the last nightly run applied to this badge. */
  lastEvaluatedDate: string;
}

export function getEarnedBadgeId(userId: string, type: EarnedBadgeType): string {
  return `${userId}_${type}`;
}
