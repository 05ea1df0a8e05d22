import type { RefusalData } from '@daylit/domain/refusal';
import { isEqual } from 'es-toolkit';
import { useMemo } from 'react';
import { getDeckSettings } from '../../store/deck/deckSettings';
import { listVisibleCards } from '../../store/deck/visibleCards';
import { useAppSelector } from '../../store/hooks';
import { useIsSubscriber, useOwnUser } from '../useAccount';
import { useIsOnline } from '../useIsOnline';
import { useMainPhoto } from '../useMainPhoto';
import { useServerTime } from '../useServerTime';
import { useDeckLoader } from './useDeckLoader';

/** Why the deck has no card to show. */
export type DeckStatus =
  | { type: 'noLivePhoto' | 'exhausted' | 'offline' | 'loading' }
  | { type: 'failed'; refusal: RefusalData };

export function useDeck() {
  const { refusal, retryLoading } = useDeckLoader();
  const storedCards = useAppSelector((state) => state.deck.cards);
  const settings = useAppSelector((state) => state.deck.settings);
  const isExhausted = useAppSelector((state) => state.deck.isExhausted);
  const user = useOwnUser();
  const isSubscriber = useIsSubscriber();
  const isOnline = useIsOnline();
  const lacksLivePhoto = useMainPhoto() === null;
  const now = useServerTime();

  const { choices } = useMemo(() => getDeckSettings(user, isSubscriber), [user, isSubscriber]);
  const cards = useMemo(
    () => (lacksLivePhoto ? [] : listVisibleCards({ cards: storedCards, settings }, choices, now)),
    [lacksLivePhoto, storedCards, settings, choices, now],
  );

  function getStatus(): DeckStatus {
    if (lacksLivePhoto) return { type: 'noLivePhoto' };
    if (isExhausted && isEqual(settings?.choices, choices)) return { type: 'exhausted' };
    if (!isOnline) return { type: 'offline' };
    // A new photo reaches the app a moment before the server's index, and the loader retries.
    if (refusal && refusal.code !== 'noLivePhoto') return { type: 'failed', refusal };
    return { type: 'loading' };
  }

  return { cards, status: getStatus(), retryLoading };
}
