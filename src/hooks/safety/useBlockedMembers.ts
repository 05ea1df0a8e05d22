import type { RefusalData } from '@daylit/domain/refusal';
import { useState } from 'react';
import { applyBlockChanges } from '../../store/applyBlockChanges';
import { blockListApi } from '../../store/blockListApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { OutboxItem } from '../../store/outbox/outboxItem';
import { outboxItemDelivered, outboxItemQueued } from '../../store/slices/outboxSlice';
import { useActionListener } from '../useActionListener';

export function useBlockedMembers() {
  const dispatch = useAppDispatch();
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    blockListApi.useListBlockedMembersInfiniteQuery(undefined);
  const queuedItems = useAppSelector((state) => state.outbox.items);
  // The loaded list can predate these, so they still apply after they have left the outbox.
  const [deliveredItems, setDeliveredItems] = useState<OutboxItem[]>([]);
  useActionListener(outboxItemDelivered, (item) => setDeliveredItems((items) => [...items, item]));

  function unblockMember(userId: string) {
    dispatch(outboxItemQueued({ type: 'unblockMember', input: { userId } }));
  }

  const loadedMembers = data?.pages.flatMap((page) => page.members);
  return {
    members: loadedMembers && applyBlockChanges(loadedMembers, [...deliveredItems, ...queuedItems]),
    refusal: error as RefusalData | undefined,
    isFetching,
    hasNextPage,
    loadNextPage: () => void fetchNextPage(),
    reloadPages: () => void refetch(),
    unblockMember,
  };
}
