import { DAY_MS, HOUR_MS } from '../time';

export const PROFILE_LIMITS = {
  maxNameLength: 40,
  maxBioLength: 300,
  minAge: 18,
  maxAge: 99,
  /** A birth date that gives a higher age is refused as a typing error. */
  maxPlausibleAge: 120,
  minIdentityBadges: 1,
  maxIdentityBadges: 5,
  maxPreferredBadges: 10,
  minDistanceKm: 1,
  maxDistanceKm: 500,
  manualCityCooldownMs: 7 * DAY_MS,
  manualCityCorrectionMs: HOUR_MS,
  /** Each `lastActiveAt` change rewrites a shared index page, so it is recorded coarsely. */
  activityResolutionMs: 4 * HOUR_MS,
  maxActiveDates: 30,
  minCityQueryLength: 2,
  maxCityQueryLength: 100,
  maxCityResults: 8,
} as const;
