import { memoize } from 'es-toolkit';
import { decodePosition, getDistanceKm, roundDistanceKm } from '../geo/position';
import { getMemberAge } from '../profile/age';
import { getUtcDate } from '../time';
import { getCurrentGeohash, type Candidate } from './candidate';
import { listUnmetPreferences } from './preferences';
import { calculateScore } from './score';
import { getSearchRadiusKm, type Viewer } from './viewer';
import { canSeeMember } from './visibility';

export interface ReceivedLike {
  isSuper: boolean;
  likedAt: number;
}

export interface ViewerHistory {
  swipedIds: ReadonlySet<string>;
  /** Blocks in both directions. */
  blockedIds: ReadonlySet<string>;
  receivedLikes: ReadonlyMap<string, ReceivedLike>;
}

export interface RankedCandidate {
  candidate: Candidate;
  isSuperLiker: boolean;
  score: number;
}

/** Filters and orders `candidates`, which must all have the status `active`. */
export function rankCandidates(
  viewer: Viewer,
  history: ViewerHistory,
  candidates: Iterable<Candidate>,
  now: number,
): RankedCandidate[] {
  const utcDate = getUtcDate(now);
  const radiusKm = getSearchRadiusKm(viewer);
  const getDistanceTo = memoize((geohash: string) =>
    getDistanceKm(viewer.position, decodePosition(geohash)),
  );

  const ranked: RankedCandidate[] = [];
  for (const candidate of candidates) {
    if (!isEligible(viewer, history, candidate, now)) continue;

    const isSuperLiker = history.receivedLikes.get(candidate.id)?.isSuper ?? false;
    const age = getMemberAge(candidate.birthDate, utcDate);
    const distanceKm = getDistanceTo(getCurrentGeohash(candidate, now));
    const facts = { age, distanceKm: roundDistanceKm(distanceKm), badgeIds: candidate.badgeIds };
    if (!isSuperLiker && facts.distanceKm > radiusKm) continue;
    if (viewer.prefs.hard && listUnmetPreferences(viewer.prefs, facts).length > 0) continue;

    const score = calculateScore(viewer, { candidate, age, distanceKm, now });
    ranked.push({ candidate, isSuperLiker, score });
  }
  return ranked.sort(compareRank);
}

function isEligible(
  viewer: Viewer,
  history: ViewerHistory,
  candidate: Candidate,
  now: number,
): boolean {
  if (!viewer.seeking.includes(candidate.gender)) return false;
  if (!candidate.seeking.includes(viewer.gender)) return false;
  if (candidate.id === viewer.id || history.swipedIds.has(candidate.id)) return false;
  const relationship = {
    isBlocked: history.blockedIds.has(candidate.id),
    likesViewer: history.receivedLikes.has(candidate.id),
    // A match needs a swipe by the viewer, and swiped members are excluded above.
    matchState: null,
  };
  return canSeeMember({ status: 'active', candidate }, relationship, now);
}

function compareRank(first: RankedCandidate, second: RankedCandidate): number {
  if (first.isSuperLiker !== second.isSuperLiker) return first.isSuperLiker ? -1 : 1;
  if (first.score !== second.score) return second.score - first.score;
  return first.candidate.id < second.candidate.id ? -1 : 1;
}
