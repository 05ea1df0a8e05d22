import type { RefusalData } from '@daylit/domain/refusal';
import type { OutboxItem } from '../outbox/outboxItem';

type MessageItemType = 'writeMessage' | 'startGame';

/** An outbox item that becomes the message with the same id. */
export type MessageItem = Extract<OutboxItem, { type: MessageItemType }>;

export type Delivery =
  { status: 'sending' } | { status: 'sent' } | { status: 'failed'; refusal: RefusalData };

/** An own message that no snapshot of its conversation has contained yet. */
export type OutgoingItem = MessageItem & { delivery: Delivery };

export function isMessageItem<Item extends OutboxItem>(
  item: Item,
): item is Extract<Item, { type: MessageItemType }> {
  return item.type === 'writeMessage' || item.type === 'startGame';
}
