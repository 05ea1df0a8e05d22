import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { selectIsAwaitingRewind } from '../../store/deck/deckSelectors';
import { queueRewind } from '../../store/deck/swipeThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { usePlusGate } from '../plus/usePlusGate';
import { usePorts } from '../usePorts';
import { useToast } from '../useToast';

export function useRewind() {
  const dispatch = useAppDispatch();
  const { haptics } = usePorts();
  const showToast = useToast();
  const requirePlus = usePlusGate();
  const isAwaitingServer = useAppSelector(selectIsAwaitingRewind);

  function submitRewind() {
    const refusal = dispatch(queueRewind());
    if (refusal) showToast(describeRefusal(refusal));
    else haptics.playLight();
  }

  return { rewindSwipe: () => requirePlus('rewind', submitRewind), isAwaitingServer };
}
