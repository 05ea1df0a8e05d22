import { useConversationSync } from '../../hooks/chat/useConversationSync';
import { useAnswerRefusalToast } from '../../hooks/chat/useGameAnswer';

export function ConversationEffects() {
  useConversationSync();
  useAnswerRefusalToast();
  return null;
}
