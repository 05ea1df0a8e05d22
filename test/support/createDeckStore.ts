import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { queueRewind, queueSwipe } from '../../src/store/deck/swipeThunks';
import { selectDeckSettings } from '../../src/store/deck/deckSelectors';
import { accountDocumentsChanged, accountSlice } from '../../src/store/slices/accountSlice';
import { clockSlice } from '../../src/store/slices/clockSlice';
import { connectionSlice } from '../../src/store/slices/connectionSlice';
import { deckReceived, deckSlice } from '../../src/store/slices/deckSlice';
import {
  outboxItemDelivered,
  outboxItemRefused,
  outboxSlice,
} from '../../src/store/slices/outboxSlice';

const FUTURE_TIME = Date.UTC(2100, 0, 1);

export const VIEWER = {
  id: 'viewer',
  gender: 'man',
  seeking: ['woman'],
  identityBadgeIds: ['outdoorsy', 'bookworm'],
  prefs: { ageMin: 25, ageMax: 35, distanceKm: 50, badgeIds: [], hard: false },
  location: { lat: 38.7, lng: -9.1, geohash: 'eycs21' },
  travelLocation: null,
  incognito: false,
};
export const BALANCE = {
  likesToday: 0,
  superLikesToday: 0,
  superLikes: 0,
  likesResetAt: FUTURE_TIME,
};
export const ENTITLEMENT = { subscribed: true, expiresAt: FUTURE_TIME };

export function createCard(id: string, overrides = {}) {
  return {
    id,
    name: id,
    age: 30,
    gender: 'woman',
    badgeIds: ['outdoorsy'],
    distanceKm: 3,
    isVisiting: false,
    superLikedYou: false,
    photos: [{ id: `${id}-photo`, expiresAt: FUTURE_TIME }],
    ...overrides,
  };
}

export function createCards(...ids: string[]) {
  return ids.map((id) => createCard(id));
}

/** A store with the slices that the deck reads. Nothing is sent: the test settles outbox items. */
export function createDeckStore(cardIds: string[], documents = {}) {
  const store = configureStore({
    reducer: combineSlices(accountSlice, clockSlice, connectionSlice, deckSlice, outboxSlice),
  });
  const changeDocuments = (changes) => store.dispatch(accountDocumentsChanged(changes));
  const getOutboxItems = () => store.getState().outbox.items;

  changeDocuments({ user: VIEWER, balance: BALANCE, entitlement: null, ...documents });
  const settings = selectDeckSettings(store.getState(), Date.now());
  store.dispatch(
    deckReceived({ mode: 'rerank', settings, cards: createCards(...cardIds), unsettledIds: [] }),
  );

  return {
    ...store,
    changeDocuments,
    getOutboxItems,
    getCardIds: () => store.getState().deck.cards.map((card) => card.id),
    swipeCard: (id, kind) => store.dispatch(queueSwipe(createCard(id), kind)),
    rewindSwipe: () => store.dispatch(queueRewind()),
    deliverFirstItem: (result = { matchId: null }) =>
      store.dispatch(outboxItemDelivered({ ...getOutboxItems()[0], result })),
    refuseFirstItem: (code) =>
      store.dispatch(outboxItemRefused({ ...getOutboxItems()[0], refusal: { code } })),
  };
}
