import { selectConversations } from '../store/conversations/conversationSelectors';
import { useAppSelector } from '../store/hooks';
import { useOwnUserId } from './useAccountSession';

export function useHasUnreadMatches(): boolean {
  const userId = useOwnUserId();
  return useAppSelector((state) =>
    selectConversations(state, userId).some((conversation) => conversation.isUnread),
  );
}
