import { isMatchUnread, isOwnTurn } from '@daylit/domain/chat/conversationStatus';
import type { MatchPeer } from '@daylit/domain/contract/chat';
import type { Match } from '@daylit/domain/model/matching';
import { createSelector } from '@reduxjs/toolkit';
import { orderBy, unionBy } from 'es-toolkit';
import type { RootState } from '../storeTypes';
import { isMessageItem, type OutgoingItem } from './outgoingItems';

export interface Conversation {
  match: Match;
  /** Undefined while loading, and for an ended match that this device never saw active. */
  peer: MatchPeer | undefined;
  isUnread: boolean;
  isOwnTurn: boolean;
  draft: string | undefined;
}

/** The loaded matches of both lists, latest activity first. */
export const selectListedMatches = createSelector(
  [
    (state: RootState) => state.conversations.lists,
    (state: RootState) => state.conversations.removedPeerIds,
  ],
  (lists, removedPeerIds) => {
    const matches = unionBy(lists.all?.matches ?? [], lists.new?.matches ?? [], ({ id }) => id);
    return orderBy(
      matches.filter((match) => !match.userIds.some((id) => removedPeerIds.includes(id))),
      ['lastActivityAt'],
      ['desc'],
    );
  },
);

export function selectActiveMatchIds(state: RootState): string[] {
  return selectListedMatches(state)
    .filter((match) => match.state === 'active')
    .map((match) => match.id);
}

export function selectMissingPeerCount(state: RootState): number {
  return selectActiveMatchIds(state).filter((id) => !state.conversations.peers[id]).length;
}

export const selectConversations = createSelector(
  [
    selectListedMatches,
    (state: RootState) => state.conversations.peers,
    (state: RootState) => state.conversations.readTimes,
    (state: RootState) => state.conversations.drafts,
    (_state: RootState, userId: string) => userId,
  ],
  (matches, peers, readTimes, drafts, userId) =>
    matches.map((match): Conversation => {
      const readAt = readTimes[match.id];
      return {
        match,
        peer: peers[match.id],
        isUnread: readAt !== undefined && isMatchUnread(match, userId, readAt),
        isOwnTurn: isOwnTurn(match, userId),
        draft: drafts[match.id],
      };
    }),
);

/** In the order in which they were sent. */
export const selectOutgoingItems = createSelector(
  [
    (state: RootState) => state.conversations.settledItems,
    (state: RootState) => state.outbox.items,
    (_state: RootState, matchId: string) => matchId,
  ],
  (settledItems, queuedItems, matchId) => {
    const sendingItems = queuedItems
      .filter(isMessageItem)
      .map((item): OutgoingItem => ({ ...item, delivery: { status: 'sending' } }));
    return [...settledItems, ...sendingItems].filter((item) => item.input.matchId === matchId);
  },
);
