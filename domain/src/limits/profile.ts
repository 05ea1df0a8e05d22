import { DAY_MS, HOUR_MS } from '../time';

export const PROFILE_LIMITS = {
  maxNameLength: 40,
  maxBioLength: 300,
  minAge: 18,
  maxAge: 99,
  minIdentityBadges: 1,
  maxIdentityBadges: 5,
  maxPreferredBadges: 10,
  minDistanceKm: 1,
  maxDistanceKm: 500,
  manualCityCooldownMs: 7 * DAY_MS,
  manualCityCorrectionMs: HOUR_MS,
  /** Each `lastActiveAt` change rewrites a shared index page, so it is recorded coarsely. */
  activityResolutionMs: 4 * HOUR_MS,
} as const;
