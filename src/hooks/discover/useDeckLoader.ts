import type { PushMessage } from '@daylit/domain/push';
import type { RefusalData } from '@daylit/domain/refusal';
import { MINUTE_MS } from '@daylit/domain/time';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { callOperation } from '../../store/callOperation';
import { startDeckLoader, type DeckLoader } from '../../store/deck/startDeckLoader';
import { outboxItemRefused } from '../../store/slices/outboxSlice';
import { useIsSubscriber } from '../useAccount';
import { useAccountSession } from '../useAccountSession';
import { useActionListener } from '../useActionListener';
import { useForegroundEffect } from '../useForegroundEffect';
import { usePorts } from '../usePorts';

/** Runs the deck loader, and tells it of the events that the store does not see. */
export function useDeckLoader() {
  const { store } = useAccountSession();
  const { push, notifications } = usePorts();
  const isSubscriber = useIsSubscriber();
  const loaderRef = useRef<DeckLoader>(null);
  const [refusal, setRefusal] = useState<RefusalData | null>(null);
  const refreshDeck = useCallback(() => loaderRef.current?.refreshDeck(), []);
  const refreshStaleDeck = useCallback(() => loaderRef.current?.refreshStaleDeck(), []);

  useEffect(() => {
    const loader = startDeckLoader(store, {
      async fetchCards(excludedIds) {
        const { cards } = await store.dispatch(callOperation('getDeck', { excludedIds }));
        return cards;
      },
      onSettled: setRefusal,
    });
    loaderRef.current = loader;
    return loader.stopLoading;
  }, [store]);

  // A subscription lapses with time, without any change in the store.
  useEffect(() => loaderRef.current?.loadIfNeeded(), [isSubscriber]);

  useEffect(() => {
    function handleMessage({ kind }: PushMessage) {
      if (kind === 'superLike') refreshDeck();
    }
    const subscriptions = [push?.onMessage(handleMessage), notifications.onPress(handleMessage)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
  }, [push, notifications, refreshDeck]);

  useFocusEffect(
    useCallback(() => {
      refreshStaleDeck();
      const timer = setInterval(refreshStaleDeck, MINUTE_MS);
      return () => clearInterval(timer);
    }, [refreshStaleDeck]),
  );
  useForegroundEffect(refreshStaleDeck);

  // The card of a refused rewind may stand for a swipe that the server still holds.
  useActionListener(outboxItemRefused, (item) => {
    if (item.type === 'rewindSwipe' && item.input.toId) refreshDeck();
  });

  function retryLoading() {
    setRefusal(null);
    refreshDeck();
  }

  return { refusal, retryLoading };
}
