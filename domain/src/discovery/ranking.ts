import { decodePosition, getDistanceKm, roundDistanceKm } from '../geo/position';
import { DISCOVERY_LIMITS } from '../limits/discovery';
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

interface RankedCandidate {
  candidate: Candidate;
  isSuperLiker: boolean;
  score: number;
}

export function isSuperLiker(history: ViewerHistory, userId: string): boolean {
  return history.receivedLikes.get(userId)?.isSuper ?? false;
}

/** The best of `candidates`, in order. They must all have the status `active`. */
export function selectDeck(
  viewer: Viewer,
  history: ViewerHistory,
  candidates: readonly Candidate[],
  now: number,
): Candidate[] {
  const { deckSize } = DISCOVERY_LIMITS;
  const utcDate = getUtcDate(now);
  const radiusKm = getSearchRadiusKm(viewer);

  let deck: RankedCandidate[] = [];
  function canEnterDeck(ranked: RankedCandidate): boolean {
    const lastRanked = deck[deckSize - 1];
    return lastRanked === undefined || compareRank(ranked, lastRanked) < 0;
  }

  for (const candidate of candidates) {
    const age = getMemberAge(candidate.birthDate, utcDate);
    // Distance is the costliest factor and only lowers a score, so most candidates never need it.
    const upperBound = {
      candidate,
      isSuperLiker: isSuperLiker(history, candidate.id),
      score: calculateScore(viewer, { candidate, age, distanceKm: 0, now }),
    };
    if (!canEnterDeck(upperBound) || !isEligible(viewer, history, candidate, now)) continue;

    const position = decodePosition(getCurrentGeohash(candidate, now));
    const distanceKm = getDistanceKm(viewer.position, position);
    const facts = { age, distanceKm: roundDistanceKm(distanceKm), badgeIds: candidate.badgeIds };
    if (!upperBound.isSuperLiker && facts.distanceKm > radiusKm) continue;
    if (viewer.prefs.hard && listUnmetPreferences(viewer.prefs, facts).length > 0) continue;

    const ranked = {
      ...upperBound,
      score: calculateScore(viewer, { candidate, age, distanceKm, now }),
    };
    if (canEnterDeck(ranked)) deck = [...deck, ranked].sort(compareRank).slice(0, deckSize);
  }
  return deck.map(({ candidate }) => candidate);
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
