import { RANKING_WEIGHTS } from '../limits/discovery';
import type { User } from '../model/user';
import type { Candidate } from './candidate';
import { getSharedBadgeIds, getYearsOutsideRange, lacksPreferredBadge } from './preferences';

interface ScoreInput {
  candidate: Candidate;
  age: number;
  distanceKm: number;
  now: number;
}

export function calculateScore(
  { prefs, identityBadgeIds }: Pick<User, 'prefs' | 'identityBadgeIds'>,
  { candidate, age, distanceKm, now }: ScoreInput,
): number {
  const sharedBadgeCount = getSharedBadgeIds(identityBadgeIds, candidate.badgeIds).length;
  return (
    (1 / (1 + distanceKm / prefs.distanceKm)) *
    (1 + RANKING_WEIGHTS.perSharedBadge * sharedBadgeCount) *
    (1 + RANKING_WEIGHTS.perEarnedLevel * candidate.earnedLevelSum) *
    (now < candidate.boostEndsAt ? RANKING_WEIGHTS.boost : 1) *
    getRecencyWeight(now - candidate.lastActiveAt) *
    (1 / (1 + getYearsOutsideRange(prefs, age))) *
    (lacksPreferredBadge(prefs, candidate.badgeIds) ? RANKING_WEIGHTS.noPreferredBadge : 1)
  );
}

function getRecencyWeight(idleMs: number): number {
  const tier = RANKING_WEIGHTS.recency.find(({ maxIdleMs }) => idleMs <= maxIdleMs);
  return tier?.weight ?? RANKING_WEIGHTS.inactive;
}
