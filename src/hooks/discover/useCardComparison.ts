import { getIdentityBadges } from '@daylit/domain/catalog/identityBadges';
import type { MemberCard } from '@daylit/domain/contract/cards';
import { getSharedBadgeIds, listUnmetPreferences } from '@daylit/domain/discovery/preferences';
import { union } from 'es-toolkit';
import { useOwnUser } from '../useAccount';

/** Compares `card` with the viewer. The viewer's own card shares nothing and misses nothing. */
export function useCardComparison(card: MemberCard) {
  const { id, identityBadgeIds, prefs } = useOwnUser();
  const isOwnCard = card.id === id;
  const sharedIds = isOwnCard ? [] : getSharedBadgeIds(identityBadgeIds, card.badgeIds);
  return {
    isOwnCard,
    sharedBadges: getIdentityBadges(sharedIds),
    /** Shared badges first. */
    orderedBadges: getIdentityBadges(union(sharedIds, card.badgeIds)),
    unmetPreferences: isOwnCard ? [] : listUnmetPreferences(prefs, card),
  };
}
