import type { EarnedBadge, EarnedLevels } from '../model/earnedBadges';

export function getEarnedLevels(badges: readonly EarnedBadge[]): EarnedLevels {
  const levels: EarnedLevels = { active: 0, respectful: 0, engaged: 0 };
  for (const badge of badges) {
    if (badge.revokedAt === null) levels[badge.type] = badge.level;
  }
  return levels;
}

export function sumEarnedLevels(levels: EarnedLevels): number {
  return levels.active + levels.respectful + levels.engaged;
}
