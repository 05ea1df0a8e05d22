import type { SwipeKind } from '@daylit/domain/model/matching';
import { selectRemainingSwipeCount } from '../../store/deck/deckSelectors';
import { useAppSelector } from '../../store/hooks';
import { useServerTime } from '../useServerTime';

/** Counts queued swipes as spent. Infinity when unlimited, and null while loading. */
export function useRemainingSwipeCount(kind: SwipeKind): number | null {
  const now = useServerTime();
  return useAppSelector((state) => selectRemainingSwipeCount(state, kind, now));
}
