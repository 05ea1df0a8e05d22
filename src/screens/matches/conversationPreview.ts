import { GAME_NAMES } from '@daylit/domain/chat/games';
import { createPreviewText } from '@daylit/domain/chat/messageText';
import type { Conversation } from '../../store/conversations/conversationSelectors';
import type { OutgoingItem } from '../../store/conversations/outgoingItems';

interface ConversationPreview {
  prefix?: 'You' | 'Draft' | 'Sending' | 'Not sent';
  text: string;
}

function describeItem(item: OutgoingItem): string {
  return item.type === 'writeMessage'
    ? createPreviewText(item.input.text)
    : GAME_NAMES[item.input.setup.game];
}

/** The second line of a Matches row: what most needs the member's attention. */
export function getConversationPreview(
  { match, draft, isUnread, isOwnTurn }: Conversation,
  outgoingItems: readonly OutgoingItem[],
): ConversationPreview {
  if (!match.lastMessage) return { text: 'This conversation has ended' };

  const failedItem = outgoingItems.find((item) => item.delivery.status === 'failed');
  if (failedItem) return { prefix: 'Not sent', text: describeItem(failedItem) };
  if (isUnread) return { text: match.lastMessage.text };
  if (draft) return { prefix: 'Draft', text: createPreviewText(draft) };

  const latestItem = outgoingItems.at(-1);
  if (latestItem?.delivery.status === 'sending') {
    return { prefix: 'Sending', text: describeItem(latestItem) };
  }
  return { prefix: isOwnTurn ? undefined : 'You', text: match.lastMessage.text };
}
