import { DISCOVERY_LIMITS } from '../limits/discovery';
import type { Position, User } from '../model/user';

/** A member as a deck's owner, with the paid switches applied only while they are paid for. */
export interface Viewer extends Pick<
  User,
  'id' | 'gender' | 'seeking' | 'identityBadgeIds' | 'prefs'
> {
  position: Position;
}

export function createViewer(user: User, isSubscriber: boolean): Viewer {
  return {
    id: user.id,
    gender: user.gender,
    seeking: user.seeking,
    identityBadgeIds: user.identityBadgeIds,
    prefs: { ...user.prefs, hard: isSubscriber && user.prefs.hard },
    position: isSubscriber && user.travelLocation ? user.travelLocation : user.location,
  };
}

export function getSearchRadiusKm({ prefs }: Viewer): number {
  return prefs.hard ? prefs.distanceKm : Math.max(DISCOVERY_LIMITS.nearbyKm, prefs.distanceKm);
}
