import type { MatchPeer } from '@daylit/domain/contract/chat';
import { parseMatchId, type Match } from '@daylit/domain/model/matching';
import type { Message } from '@daylit/domain/model/messages';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { omitBy, pick, union, without } from 'es-toolkit';
import type { MatchListName } from '../../services/matchLists';
import type { ReadTimes } from '../../services/readMarkers';
import { isMessageItem, type OutgoingItem } from '../conversations/outgoingItems';
import { memberRemoved } from '../memberRemoved';
import { outboxItemDelivered, outboxItemRefused } from './outboxSlice';

const MAX_CACHED_PAGES = 10;

interface MatchList {
  matches: Match[];
  hasMore: boolean;
}

interface LatestPage {
  matchId: string;
  messages: Message[];
}

/** Every record is keyed by match id. */
export interface ConversationsState {
  lists: Partial<Record<MatchListName, MatchList>>;
  peers: Partial<Record<string, MatchPeer & { fetchedAt: number }>>;
  hasPeerLoadFailed: boolean;
  readTimes: Partial<ReadTimes>;
  /** The newest messages of the chats that were opened last, most recent chat first. */
  cachedPages: LatestPage[];
  drafts: Partial<Record<string, string>>;
  /** Messages that have left the outbox: refused ones, and sent ones until a page contains them. */
  settledItems: OutgoingItem[];
  /** Members who were unmatched or blocked here, while the server still lists their matches. */
  removedPeerIds: string[];
}

const initialState: ConversationsState = {
  lists: {},
  peers: {},
  hasPeerLoadFailed: false,
  readTimes: {},
  cachedPages: [],
  drafts: {},
  settledItems: [],
  removedPeerIds: [],
};

/** A failed message stays, because its text exists nowhere else. */
function dropStoredMessages(state: ConversationsState, isDropped: (matchId: string) => boolean) {
  state.cachedPages = state.cachedPages.filter((page) => !isDropped(page.matchId));
  state.settledItems = state.settledItems.filter(
    (item) => item.delivery.status === 'failed' || !isDropped(item.input.matchId),
  );
}

/** Only the peer's name stays, so that the member knows whom a report is about. */
function dropEndedConversation(state: ConversationsState, matchId: string) {
  dropStoredMessages(state, (id) => id === matchId);
  state.drafts = omitBy(state.drafts, (_draft, id) => id === matchId);
  const peer = state.peers[matchId];
  if (peer) state.peers[matchId] = { ...peer, photo: null, badgeIds: [] };
}

function dropUnlistedConversations(state: ConversationsState) {
  const matches = Object.values(state.lists).flatMap((list) => list.matches);
  const matchIds = matches.map((match) => match.id);
  dropStoredMessages(state, (id) => !matchIds.includes(id));
  state.peers = pick(state.peers, matchIds);
  state.readTimes = pick(state.readTimes, matchIds);
  state.removedPeerIds = state.removedPeerIds.filter((peerId) =>
    matches.some((match) => match.userIds.includes(peerId)),
  );
}

function restorePeer(state: ConversationsState, peerId: string) {
  state.removedPeerIds = without(state.removedPeerIds, peerId);
}

export const conversationsSlice = createSlice({
  name: 'conversations',
  initialState,
  reducers: {
    matchListChanged(state, { payload }: PayloadAction<MatchList & { listName: MatchListName }>) {
      const { listName, ...list } = payload;
      state.lists[listName] = list;
      dropUnlistedConversations(state);
      for (const match of list.matches) {
        if (match.state !== 'active') dropEndedConversation(state, match.id);
      }
    },
    conversationEnded(state, { payload }: PayloadAction<{ matchId: string }>) {
      dropEndedConversation(state, payload.matchId);
    },
    peersLoaded(state, { payload }: PayloadAction<{ peers: MatchPeer[]; fetchedAt: number }>) {
      state.hasPeerLoadFailed = false;
      for (const peer of payload.peers) {
        state.peers[peer.matchId] = { ...peer, fetchedAt: payload.fetchedAt };
      }
    },
    peerLoadFailed(state) {
      state.hasPeerLoadFailed = true;
    },
    readTimesChanged(state, { payload }: PayloadAction<ReadTimes>) {
      for (const [matchId, readAt] of Object.entries(payload)) {
        const knownReadAt = state.readTimes[matchId] ?? null;
        state.readTimes[matchId] =
          readAt === null ? knownReadAt : Math.max(readAt, knownReadAt ?? 0);
      }
    },
    latestPageChanged(state, { payload }: PayloadAction<LatestPage & { isFirstPage: boolean }>) {
      const { matchId, messages, isFirstPage } = payload;
      const otherPages = state.cachedPages.filter((page) => page.matchId !== matchId);
      state.cachedPages = [{ matchId, messages }, ...otherPages].slice(0, MAX_CACHED_PAGES);
      state.settledItems = state.settledItems.filter(({ id, input, delivery }) => {
        if (messages.some((message) => message.id === id)) return false;
        // A message sent before the listener started is in its first page or in an older one.
        return !(isFirstPage && input.matchId === matchId && delivery.status === 'sent');
      });
    },
    chatDraftChanged(state, { payload }: PayloadAction<{ matchId: string; text: string }>) {
      state.drafts = omitBy({ ...state.drafts, [payload.matchId]: payload.text }, (text) => !text);
    },
    failedItemDiscarded(state, { payload }: PayloadAction<{ id: string }>) {
      state.settledItems = state.settledItems.filter((item) => item.id !== payload.id);
    },
  },
  extraReducers(builder) {
    builder.addCase(outboxItemDelivered, (state, { payload: item }) => {
      // Otherwise a later match with the same member would stay hidden.
      if (item.type === 'unblockMember') restorePeer(state, item.input.userId);
      if (!isMessageItem(item)) return;
      const isInPage = state.cachedPages.some((page) =>
        page.messages.some((message) => message.id === item.id),
      );
      if (!isInPage) state.settledItems.push({ ...item, delivery: { status: 'sent' } });
    });
    builder.addCase(outboxItemRefused, (state, { payload: item }) => {
      if (isMessageItem(item)) {
        state.settledItems.push({ ...item, delivery: { status: 'failed', refusal: item.refusal } });
      } else if (item.type === 'unmatchMember' || item.type === 'blockMember') {
        restorePeer(state, item.input.userId);
      }
    });
    builder.addCase(memberRemoved, (state, { payload: { userId } }) => {
      const isRemoved = (matchId: string) => parseMatchId(matchId).userIds.includes(userId);
      state.removedPeerIds = union(state.removedPeerIds, [userId]);
      state.cachedPages = state.cachedPages.filter((page) => !isRemoved(page.matchId));
      state.settledItems = state.settledItems.filter((item) => !isRemoved(item.input.matchId));
      state.drafts = omitBy(state.drafts, (_draft, matchId) => isRemoved(matchId));
    });
  },
});

export const {
  matchListChanged,
  conversationEnded,
  peersLoaded,
  peerLoadFailed,
  readTimesChanged,
  latestPageChanged,
  chatDraftChanged,
  failedItemDiscarded,
} = conversationsSlice.actions;

/** Asks the listener of a match list to raise its limit. */
export const moreMatchesRequested = createAction<MatchListName>('conversations/moreRequested');
