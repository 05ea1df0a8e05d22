import { mapValues, pick } from 'es-toolkit';
import type { ConversationsState } from '../slices/conversationsSlice';

const MAX_STORED_MATCHES_PER_LIST = 40;
/** A UTF-16 code unit takes at most three bytes in storage. */
const MAX_STORED_PAGE_LENGTH = 40_000;

/**
 * Bounds the caches that are stored. Android cannot read an AsyncStorage value over 2 MB, and the
 * same value holds the drafts and failed messages.
 */
export function trimConversations(state: ConversationsState): ConversationsState {
  const lists = mapValues(
    state.lists,
    (list) =>
      list && {
        matches: list.matches.slice(0, MAX_STORED_MATCHES_PER_LIST),
        hasMore: list.hasMore || list.matches.length > MAX_STORED_MATCHES_PER_LIST,
      },
  );
  const matchIds = Object.values(lists).flatMap((list) => list?.matches.map(({ id }) => id) ?? []);
  return {
    ...state,
    lists,
    peers: pick(state.peers, matchIds),
    readTimes: pick(state.readTimes, matchIds),
    cachedPages: state.cachedPages.filter(
      (page) => JSON.stringify(page).length <= MAX_STORED_PAGE_LENGTH,
    ),
  };
}
