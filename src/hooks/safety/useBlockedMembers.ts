import { useState } from 'react';
import { applyBlockChanges } from '../../store/applyBlockChanges';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { OutboxItem } from '../../store/outbox/outboxItem';
import { outboxItemDelivered, outboxItemQueued } from '../../store/slices/outboxSlice';
import { useActionListener } from '../useActionListener';
import { useOperationQuery } from '../useOperationQuery';

export function useBlockedMembers() {
  const dispatch = useAppDispatch();
  const { data, ...queryState } = useOperationQuery('listBlockedMembers', {});
  const queuedItems = useAppSelector((state) => state.outbox.items);
  // The loaded list can predate these, so they still apply after they have left the outbox.
  const [deliveredItems, setDeliveredItems] = useState<OutboxItem[]>([]);
  useActionListener(outboxItemDelivered, (item) => setDeliveredItems((items) => [...items, item]));

  function unblockMember(userId: string) {
    dispatch(outboxItemQueued({ type: 'unblockMember', input: { userId } }));
  }

  const members = data && applyBlockChanges(data.members, [...deliveredItems, ...queuedItems]);
  return { members, unblockMember, ...queryState };
}
