import type { BlockedMember } from '@daylit/domain/contract/safety';
import type { OutboxItem } from './outbox/outboxItem';

/** The block list as it is once `items` are delivered. Applying an item twice changes nothing. */
export function applyBlockChanges(
  members: readonly BlockedMember[],
  items: readonly OutboxItem[],
): readonly BlockedMember[] {
  return items.reduce(applyBlockChange, members);
}

function applyBlockChange(members: readonly BlockedMember[], item: OutboxItem) {
  if (item.type === 'unblockMember') {
    return members.filter((member) => member.userId !== item.input.userId);
  }
  if (item.type !== 'blockMember' && item.type !== 'reportMember') return members;
  const { userId, name } = item.input;
  const isListed = members.some((member) => member.userId === userId);
  return isListed ? members : [{ userId, name, blockedAt: item.queuedAt }, ...members];
}
