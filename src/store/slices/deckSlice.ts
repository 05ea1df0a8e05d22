import type { MemberCard } from '@daylit/domain/contract/cards';
import type { RefusalCode } from '@daylit/domain/contract/refusalMessages';
import { DISCOVERY_LIMITS } from '@daylit/domain/limits/discovery';
import type { SwipeKind } from '@daylit/domain/model/matching';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { difference, without } from 'es-toolkit';
import type { DeckSettings } from '../deck/deckSettings';
import { mergeCards, type DeckReply } from '../deck/mergeCards';
import { memberRemoved } from '../memberRemoved';
import { accountDocumentsChanged } from './accountSlice';
import { outboxItemDelivered, outboxItemQueued, outboxItemRefused } from './outboxSlice';

/** Older swipes are rewound by asking the server for the card. */
const MAX_DELIVERED_SWIPES = 20;
const MAX_REMEMBERED_IDS = 300;
/** Refusals after which the same member cannot be swiped again. */
const FINAL_SWIPE_REFUSALS: readonly RefusalCode[] = ['memberUnavailable', 'alreadySwiped'];

export interface RecentSwipe {
  operationId: string;
  card: MemberCard;
  kind: SwipeKind;
  status: 'queued' | 'stored' | 'matched';
  /** True while the swipe has a cost that the cached balance does not include. */
  hasPendingCharge: boolean;
  /** True after a block or report: neither a rewind nor a refusal restores the card. */
  isMemberRemoved?: boolean;
}

interface DeckState {
  /** The top card comes first. */
  cards: MemberCard[];
  /** The settings that `cards` were ranked for; null before the first reply. */
  settings: DeckSettings | null;
  /** True when the server has no cards beyond `cards`. */
  isExhausted: boolean;
  /** Oldest first. */
  recentSwipes: RecentSwipe[];
  /** Members swiped or removed on this device, whom a cached list may still contain. */
  hiddenIds: string[];
  acknowledgedMatchIds: string[];
}

const initialState: DeckState = {
  cards: [],
  settings: null,
  isExhausted: false,
  recentSwipes: [],
  hiddenIds: [],
  acknowledgedMatchIds: [],
};

function appendId(ids: readonly string[], id: string): string[] {
  return [...without(ids, id), id].slice(-MAX_REMEMBERED_IDS);
}

function hideMember(state: DeckState, userId: string) {
  state.cards = state.cards.filter((card) => card.id !== userId);
  state.hiddenIds = appendId(state.hiddenIds, userId);
}

function restoreCard(state: DeckState, card: MemberCard) {
  state.cards = [card, ...state.cards.filter(({ id }) => id !== card.id)];
  state.hiddenIds = without(state.hiddenIds, card.id);
}

function applySwipeDelivery(state: DeckState, operationId: string, matchId: string | null) {
  const index = state.recentSwipes.findIndex((swipe) => swipe.operationId === operationId);
  const swipe = state.recentSwipes[index];
  if (!swipe) return;
  swipe.status = matchId === null ? 'stored' : 'matched';
  state.recentSwipes.splice(0, Math.max(0, index + 1 - MAX_DELIVERED_SWIPES));
}

function applySwipeRefusal(state: DeckState, operationId: string, code: RefusalCode) {
  const swipe = state.recentSwipes.find((recent) => recent.operationId === operationId);
  if (!swipe) return;
  state.recentSwipes = without(state.recentSwipes, swipe);
  if (swipe.isMemberRemoved || FINAL_SWIPE_REFUSALS.includes(code)) return;
  restoreCard(state, swipe.card);
}

/** The swipe still stands on the server, so the swipes before it cannot be rewound either. */
function applyRewindRefusal(state: DeckState, userId: string) {
  hideMember(state, userId);
  state.recentSwipes = state.recentSwipes.filter((swipe) => swipe.status === 'queued');
}

/** A balance snapshot and the reply to the swipe that changed it arrive in either order. */
function settleCharges(state: DeckState, lastChargedId: string | undefined) {
  const lastIndex = state.recentSwipes.findIndex((swipe) => swipe.operationId === lastChargedId);
  state.recentSwipes.forEach((swipe, index) => {
    const isSettled = lastIndex === -1 ? swipe.status !== 'queued' : index <= lastIndex;
    if (isSettled) swipe.hasPendingCharge = false;
  });
}

export const deckSlice = createSlice({
  name: 'deck',
  initialState,
  reducers: {
    deckReceived(state, { payload }: PayloadAction<DeckReply & { settings: DeckSettings }>) {
      state.cards = mergeCards(state.cards, payload);
      state.settings = payload.settings;
      state.isExhausted = payload.cards.length < DISCOVERY_LIMITS.deckSize;
      // The server offers a hidden member again after an unblock or a rewind on another device.
      const cardIds = state.cards.map((card) => card.id);
      state.hiddenIds = difference(state.hiddenIds, cardIds);
    },
    cardSwiped(state, { payload }: PayloadAction<Omit<RecentSwipe, 'status'>>) {
      hideMember(state, payload.card.id);
      state.recentSwipes.push({ ...payload, status: 'queued' });
    },
    latestSwipeRewound(state) {
      const swipe = state.recentSwipes.pop();
      if (swipe && !swipe.isMemberRemoved) restoreCard(state, swipe.card);
    },
    memberFoundUnavailable(state, { payload }: PayloadAction<{ userId: string }>) {
      state.cards = state.cards.filter((card) => card.id !== payload.userId);
    },
    matchFound(state, { payload }: PayloadAction<{ userId: string }>) {
      hideMember(state, payload.userId);
      const swipe = state.recentSwipes.find(({ card }) => card.id === payload.userId);
      if (swipe) swipe.status = 'matched';
    },
  },
  extraReducers(builder) {
    builder
      .addCase(outboxItemQueued, (state, { payload: item }) => {
        if (item.type !== 'acknowledgeMatch') return;
        state.acknowledgedMatchIds = appendId(state.acknowledgedMatchIds, item.input.matchId);
      })
      .addCase(outboxItemDelivered, (state, { payload: item }) => {
        if (item.type === 'sendSwipe') applySwipeDelivery(state, item.id, item.result.matchId);
        if (item.type === 'unblockMember')
          state.hiddenIds = without(state.hiddenIds, item.input.userId);
        if (item.type !== 'rewindSwipe') return;
        if (item.result.card === null) hideMember(state, item.result.toId);
        else if (!item.input.toId) restoreCard(state, item.result.card);
      })
      .addCase(outboxItemRefused, (state, { payload: item }) => {
        if (item.type === 'sendSwipe') applySwipeRefusal(state, item.id, item.refusal.code);
        // `nothingToRewind` is the reply when a canceled swipe had never reached the server.
        if (item.type !== 'rewindSwipe' || item.refusal.code === 'nothingToRewind') return;
        if (item.input.toId) applyRewindRefusal(state, item.input.toId);
      })
      .addCase(accountDocumentsChanged, (state, { payload: { balance } }) => {
        if (balance) settleCharges(state, balance.lastSwipeOperationId);
      })
      .addCase(memberRemoved, (state, { payload: { userId } }) => {
        hideMember(state, userId);
        const swipe = state.recentSwipes.find(({ card }) => card.id === userId);
        if (swipe) swipe.isMemberRemoved = true;
      });
  },
});

export const { deckReceived, cardSwiped, latestSwipeRewound, memberFoundUnavailable, matchFound } =
  deckSlice.actions;
