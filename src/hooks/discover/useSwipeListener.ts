import { cardSwiped } from '../../store/slices/deckSlice';
import { useActionListener } from '../useActionListener';

/** Calls `listener` when `userId` is swiped, also by a swipe that resumes after a purchase. */
export function useSwipeListener(userId: string, listener: () => void): void {
  useActionListener(cardSwiped, ({ card }) => {
    if (card.id === userId) listener();
  });
}
