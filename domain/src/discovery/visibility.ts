import type { Match } from '../model/matching';
import type { MemberStatus } from '../model/user';
import { hasLivePhoto, type Candidate } from './candidate';

export interface Relationship {
  /** True when either member has blocked the other. */
  isBlocked: boolean;
  likesViewer: boolean;
  matchState: Match['state'] | null;
}

interface Member {
  status: MemberStatus;
  candidate: Candidate;
}

/** Whether anyone who is not a match can see the member. */
export function isDiscoverable({ status, candidate }: Member, now: number): boolean {
  return status === 'active' && hasLivePhoto(candidate, now);
}

/** The one test of whether a viewer may see `target`. */
export function canSeeMember(target: Member, relationship: Relationship, now: number): boolean {
  if (target.status !== 'active' || relationship.isBlocked) return false;
  if (relationship.matchState !== null) return relationship.matchState === 'active';
  return isDiscoverable(target, now) && (!target.candidate.incognito || relationship.likesViewer);
}
