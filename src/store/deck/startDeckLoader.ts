import { toRefusalData } from '@daylit/domain/contract/callableErrors';
import type { MemberCard } from '@daylit/domain/contract/cards';
import { isPhotoLive } from '@daylit/domain/photos/photoLife';
import type { RefusalData } from '@daylit/domain/refusal';
import { MINUTE_MS } from '@daylit/domain/time';
import { difference, isEqual, union } from 'es-toolkit';
import { getBackoffMs } from '../../utils/getBackoffMs';
import { getServerTime } from '../slices/clockSlice';
import { deckReceived } from '../slices/deckSlice';
import type { AppStore, RootState } from '../storeTypes';
import { selectDeckSettings, selectQueuedMemberIds } from './deckSelectors';
import type { DeckSettings } from './deckSettings';
import type { DeckLoadMode } from './mergeCards';

const REFILL_CARD_COUNT = 12;
const STALE_AFTER_MS = 2 * MINUTE_MS;

interface DeckLoaderOptions {
  fetchCards: (excludedIds: string[]) => Promise<MemberCard[]>;
  /** Called with the refusal of a failed request, and with null after a successful one. */
  onSettled: (refusal: RefusalData | null) => void;
}

interface DeckRequest {
  settings: DeckSettings;
  /** Every member who has been in the outbox since the request was sent. */
  queuedIds: string[];
}

export type DeckLoader = ReturnType<typeof startDeckLoader>;

/** Keeps the deck filled and ranked for the current settings. Only the latest request is applied. */
export function startDeckLoader(store: AppStore, { fetchCards, onSettled }: DeckLoaderOptions) {
  let activeRequest: DeckRequest | null = null;
  /** Device time of the last full load; null while a refresh is due. */
  let refreshedAt: number | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function loadIfNeeded() {
    const state = store.getState();
    const now = getServerTime(state);
    const settings = selectDeckSettings(state, now);
    const hasLivePhoto = state.account.freshPhotos?.some((photo) => isPhotoLive(photo, now));
    if (!settings || !state.connection.isOnline || hasLivePhoto === false) {
      cancelRequest();
    } else if (activeRequest && isEqual(activeRequest.settings, settings)) {
      activeRequest.queuedIds = union(activeRequest.queuedIds, selectQueuedMemberIds(state));
    } else {
      cancelRequest();
      const mode = getLoadMode(state.deck, settings, refreshedAt === null);
      if (mode) void loadCards(mode, settings);
    }
  }

  async function loadCards(mode: DeckLoadMode, settings: DeckSettings) {
    const sentState = store.getState();
    const request = { settings, queuedIds: selectQueuedMemberIds(sentState) };
    const heldIds = mode === 'refill' ? listCardIds(sentState.deck) : [];
    activeRequest = request;
    try {
      const cards = await fetchCards(union(request.queuedIds, heldIds));
      if (activeRequest !== request) return;
      const changedIds = listChangedIds(sentState.deck, store.getState().deck);
      const unsettledIds = union(request.queuedIds, changedIds);
      activeRequest = null;
      failureCount = 0;
      if (mode !== 'refill') refreshedAt = Date.now();
      onSettled(null);
      store.dispatch(deckReceived({ mode, settings, cards, unsettledIds }));
    } catch (error) {
      if (activeRequest === request) scheduleRetry(toRefusalData(error));
    }
  }

  /** The failed request stays active until the retry, so only new settings skip the backoff. */
  function scheduleRetry(refusal: RefusalData) {
    failureCount += 1;
    retryTimer = setTimeout(restartRequest, getBackoffMs(failureCount, refusal.retryAfterMs));
    onSettled(refusal);
  }

  function cancelRequest() {
    clearTimeout(retryTimer);
    activeRequest = null;
  }

  function restartRequest() {
    cancelRequest();
    loadIfNeeded();
  }

  function refreshDeck() {
    refreshedAt = null;
    restartRequest();
  }

  function refreshStaleDeck() {
    if (refreshedAt === null) return;
    const isStale = Date.now() - refreshedAt > STALE_AFTER_MS;
    if (isStale || store.getState().deck.cards.length === 0) refreshDeck();
  }

  const unsubscribe = store.subscribe(loadIfNeeded);
  loadIfNeeded();

  function stopLoading() {
    unsubscribe();
    cancelRequest();
  }

  return { loadIfNeeded, refreshDeck, refreshStaleDeck, stopLoading };
}

type Deck = RootState['deck'];

function getLoadMode(
  deck: Deck,
  settings: DeckSettings,
  isRefreshDue: boolean,
): DeckLoadMode | null {
  if (!isEqual(deck.settings?.choices, settings.choices)) return 'rerank';
  if (isRefreshDue || deck.settings?.geohash !== settings.geohash) return 'refresh';
  return deck.cards.length <= REFILL_CARD_COUNT && !deck.isExhausted ? 'refill' : null;
}

function listCardIds(deck: Deck): string[] {
  return deck.cards.map((card) => card.id);
}

/** The members who were hidden or restored between the two states. */
function listChangedIds(earlier: Deck, later: Deck): string[] {
  return [
    ...difference(later.hiddenIds, earlier.hiddenIds),
    ...difference(listCardIds(later), listCardIds(earlier)),
  ];
}
