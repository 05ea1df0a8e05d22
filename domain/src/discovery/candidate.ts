import type { Gender } from '../model/user';

/** What ranking needs to know of a member. It holds deadlines, so it is valid at any time. */
export interface Candidate {
  id: string;
  gender: Gender;
  seeking: readonly Gender[];
  birthDate: string;
  badgeIds: readonly string[];
  earnedLevelSum: number;
  incognito: boolean;
  homeGeohash: string;
  /** Empty when travel mode is off. */
  travelGeohash: string;
  /** The three deadlines are 0 when they do not apply. */
  travelEndsAt: number;
  boostEndsAt: number;
  lastPhotoExpiresAt: number;
  lastActiveAt: number;
}

export function isTraveling(candidate: Candidate, now: number): boolean {
  return now < candidate.travelEndsAt;
}

export function getCurrentGeohash(candidate: Candidate, now: number): string {
  return isTraveling(candidate, now) ? candidate.travelGeohash : candidate.homeGeohash;
}

export function hasLivePhoto(candidate: Candidate, now: number): boolean {
  return now < candidate.lastPhotoExpiresAt;
}
