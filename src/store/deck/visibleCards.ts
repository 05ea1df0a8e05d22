import type { MemberCard } from '@daylit/domain/contract/cards';
import { listUnmetPreferences } from '@daylit/domain/discovery/preferences';
import type { DeckSettings } from './deckSettings';

/** Returns `card` itself when none of its photos has expired. */
export function removeExpiredPhotos(card: MemberCard, now: number): MemberCard {
  const photos = card.photos.filter((photo) => now < photo.expiresAt);
  return photos.length === card.photos.length ? card : { ...card, photos };
}

/** The cached cards that may be shown under `choices`, which can be newer than the cache. */
export function listVisibleCards(
  deck: { cards: readonly MemberCard[]; settings: DeckSettings | null },
  { seeking, prefs, travelLocation }: DeckSettings['choices'],
  now: number,
): MemberCard[] {
  if (deck.settings?.choices.travelLocation?.geohash !== travelLocation?.geohash) return [];
  return deck.cards
    .filter((card) => seeking.includes(card.gender))
    .filter((card) => !prefs.hard || listUnmetPreferences(prefs, card).length === 0)
    .map((card) => removeExpiredPhotos(card, now))
    .filter((card) => card.photos.length > 0);
}
