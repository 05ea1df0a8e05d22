import type { Match } from '../model/matching';
import type { MemberStatus } from '../model/user';
import { hasLivePhoto, type Candidate } from './candidate';

export interface Relationship {
  /** True when either member has blocked the other. */
  isBlocked: boolean;
  likesViewer: boolean;
  matchState: Match['state'] | null;
}

/** The one test of whether a viewer may see `target`. */
export function canSeeMember(
  target: { status: MemberStatus; candidate: Candidate },
  relationship: Relationship,
  now: number,
): boolean {
  if (target.status !== 'active' || relationship.isBlocked) return false;
  if (relationship.matchState !== null) return relationship.matchState === 'active';
  if (!hasLivePhoto(target.candidate, now)) return false;
  return !target.candidate.incognito || relationship.likesViewer;
}
