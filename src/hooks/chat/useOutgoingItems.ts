import { selectOutgoingItems } from '../../store/conversations/conversationSelectors';
import { resendFailedItem } from '../../store/conversations/conversationThunks';
import type { OutgoingItem } from '../../store/conversations/outgoingItems';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { failedItemDiscarded } from '../../store/slices/conversationsSlice';
import { useConfirm } from '../useConfirm';

export function useOutgoingItems(matchId: string): OutgoingItem[] {
  return useAppSelector((state) => selectOutgoingItems(state, matchId));
}

export function useFailedItemActions(item: OutgoingItem) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  async function discardItem() {
    const isConfirmed = await confirm({
      title: 'Delete this message?',
      message: 'It was never sent.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) dispatch(failedItemDiscarded(item));
  }

  return {
    resendItem: () => dispatch(resendFailedItem(item)),
    discardItem: () => void discardItem(),
  };
}
