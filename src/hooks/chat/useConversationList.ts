import { isNewMatch } from '@daylit/domain/chat/conversationStatus';
import { useFocusEffect } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { useCallback, useMemo } from 'react';
import type { MatchListName } from '../../services/matchLists';
import {
  selectConversations,
  selectMissingPeerCount,
} from '../../store/conversations/conversationSelectors';
import { loadMatchPeers } from '../../store/conversations/conversationThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { moreMatchesRequested } from '../../store/slices/conversationsSlice';
import { useOwnUserId } from '../useAccountSession';

export function useConversationList() {
  const dispatch = useAppDispatch();
  const userId = useOwnUserId();
  const conversations = useAppSelector((state) => selectConversations(state, userId));
  const fullList = useAppSelector((state) => state.conversations.lists.all);
  const hasPeerLoadFailed = useAppSelector((state) => state.conversations.hasPeerLoadFailed);
  const [newMatches, chats] = useMemo(
    () => partition(conversations, ({ match }) => isNewMatch(match)),
    [conversations],
  );
  const isPeerMissing = useAppSelector(selectMissingPeerCount) > 0;

  const reloadPeers = useCallback(() => void dispatch(loadMatchPeers()), [dispatch]);
  useFocusEffect(reloadPeers);

  return {
    newMatches,
    chats,
    isLoading: fullList === undefined,
    hasMore: fullList?.hasMore ?? false,
    hasPeerError: hasPeerLoadFailed && isPeerMissing,
    reloadPeers,
    loadMoreMatches: (listName: MatchListName) => void dispatch(moreMatchesRequested(listName)),
  };
}
