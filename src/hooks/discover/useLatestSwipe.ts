import type { SwipeKind } from '@daylit/domain/model/matching';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';

export interface LatestSwipe {
  userId: string;
  kind: SwipeKind;
}

/** The swipe that a rewind would undo. */
export function useLatestSwipe(): LatestSwipe | undefined {
  return useAppSelector((state) => {
    const swipe = state.deck.recentSwipes.at(-1);
    return swipe && { userId: swipe.card.id, kind: swipe.kind };
  }, shallowEqual);
}
