import { createViewer } from '@daylit/domain/discovery/viewer';
import type { User } from '@daylit/domain/model/user';

/** Everything about a member that the server's ranking of their deck depends on. */
export interface DeckSettings {
  choices: Pick<User, 'gender' | 'seeking' | 'identityBadgeIds' | 'prefs' | 'travelLocation'>;
  /** Changes without the member's action when the device moves. */
  geohash: string;
}

export function getDeckSettings(user: User, isSubscriber: boolean): DeckSettings {
  const { gender, seeking, identityBadgeIds, prefs, position } = createViewer(user, isSubscriber);
  const travelLocation = isSubscriber ? user.travelLocation : null;
  return {
    choices: { gender, seeking, identityBadgeIds, prefs, travelLocation },
    geohash: position.geohash,
  };
}
