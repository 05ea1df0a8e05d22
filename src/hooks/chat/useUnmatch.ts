import { useAppDispatch } from '../../store/hooks';
import { memberRemoved } from '../../store/memberRemoved';
import { outboxItemQueued } from '../../store/slices/outboxSlice';
import { useConfirm, type ConfirmOptions } from '../useConfirm';

/** After a confirmation, ends the match with `peerId` if it is active and removes it from Matches. */
export function useUnmatch(peerId: string, question: ConfirmOptions): () => void {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  async function unmatchPeer() {
    if (!(await confirm({ destructive: true, ...question }))) return;
    dispatch(outboxItemQueued({ type: 'unmatchMember', input: { userId: peerId } }));
    dispatch(memberRemoved({ userId: peerId }));
  }

  return () => void unmatchPeer();
}
