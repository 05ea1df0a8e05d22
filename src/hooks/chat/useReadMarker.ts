import { isOwnTurn } from '@daylit/domain/chat/conversationStatus';
import { getLatestIncomingTime } from '@daylit/domain/chat/messageHistory';
import { getPeerId, type Match } from '@daylit/domain/model/matching';
import type { Message } from '@daylit/domain/model/messages';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { markConversationRead } from '../../store/conversations/conversationThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useOwnUserId } from '../useAccountSession';
import { useForegroundEffect } from '../useForegroundEffect';

/** Marks the chat as read while it is on screen. Returns how far it was read before this visit. */
export function useReadMarker(match: Match, messages: readonly Message[] | undefined): number {
  const dispatch = useAppDispatch();
  const userId = useOwnUserId();
  const isFocused = useIsFocused();
  const storedReadAt = useAppSelector((state) => state.conversations.readTimes[match.id]);
  const [previousReadAt] = useState(storedReadAt ?? 0);

  const peerId = getPeerId(match, userId);
  const isShown = isFocused && messages !== undefined;
  // The match's time covers an answer to a game that is older than the loaded messages.
  const readAt = Math.max(
    getLatestIncomingTime(messages ?? [], userId),
    isOwnTurn(match, userId) ? match.lastActivityAt : 0,
    previousReadAt,
  );

  const markAsRead = useCallback(() => {
    if (isShown && AppState.currentState === 'active') {
      dispatch(markConversationRead({ userId, peerId, readAt }));
    }
  }, [dispatch, isShown, userId, peerId, readAt]);
  useEffect(markAsRead, [markAsRead]);
  useForegroundEffect(markAsRead);

  return previousReadAt;
}
