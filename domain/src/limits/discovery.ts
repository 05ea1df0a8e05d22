import { DAY_MS } from '../time';

export const DISCOVERY_LIMITS = {
  deckSize: 20,
  maxExcludedIds: 500,
  nearbyKm: 160,
  likedYouPageSize: 20,
  maxLikedYouCount: 50,
} as const;

export const DAILY_ALLOWANCES = {
  likes: 25,
  likesPerEarnedLevel: 5,
  superLikes: 1,
  superLikesPerEarnedLevel: 1,
} as const;

export const RANKING_WEIGHTS = {
  perSharedBadge: 0.15,
  perEarnedLevel: 0.1,
  boost: 3,
  noPreferredBadge: 0.5,
  recency: [
    { maxIdleMs: DAY_MS, weight: 1 },
    { maxIdleMs: 7 * DAY_MS, weight: 0.7 },
  ],
  inactive: 0.3,
} as const;
