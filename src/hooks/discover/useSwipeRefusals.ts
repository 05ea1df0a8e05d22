import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import type { RefusalData } from '@daylit/domain/refusal';
import { useRef } from 'react';
import { outboxItemDelivered, outboxItemRefused } from '../../store/slices/outboxSlice';
import { useActionListener } from '../useActionListener';
import { useRootNavigation } from '../useRootNavigation';
import { useToast } from '../useToast';

/** Explains the swipes and rewinds that the server refuses when they arrive. */
export function useSwipeRefusals(): void {
  const navigation = useRootNavigation();
  const showToast = useToast();
  const purchaseOfferedAtRef = useRef(0);

  function offerPurchase({ code }: RefusalData, queuedAt: number) {
    // One offer covers every swipe that was already queued when it was made.
    if (queuedAt <= purchaseOfferedAtRef.current) return;
    purchaseOfferedAtRef.current = Date.now();
    if (code === 'noLikesLeft') navigation.navigate('Paywall', { perk: 'unlimitedLikes' });
    else navigation.navigate('Store', { powerUp: 'superLikes' });
  }

  useActionListener(outboxItemRefused, ({ refusal, ...item }) => {
    if (item.type === 'sendSwipe') {
      // The outcome of a pass on someone who has gone is what the member asked for.
      if (item.input.kind === 'pass' && refusal.code === 'memberUnavailable') return;
      showToast(describeSwipeRefusal(refusal));
      if (refusal.code === 'noLikesLeft' || refusal.code === 'noCredit') {
        offerPurchase(refusal, item.queuedAt);
      }
    } else if (item.type === 'rewindSwipe') {
      const wasSwipeUnsent = Boolean(item.input.toId) && refusal.code === 'nothingToRewind';
      if (!wasSwipeUnsent) showToast(describeRefusal(refusal));
    }
  });

  useActionListener(outboxItemDelivered, (item) => {
    if (item.type === 'rewindSwipe' && item.result.card === null) {
      showToast(describeRefusal({ code: 'memberUnavailable' }));
    }
  });
}

/** The member is looking at another card by now, so the text must not say "this person". */
function describeSwipeRefusal(refusal: RefusalData): string {
  if (refusal.code === 'memberUnavailable') {
    return 'Someone you liked is no longer available. That like cost you nothing.';
  }
  if (refusal.code === 'alreadySwiped') {
    return 'You had already answered someone, so your first answer stands.';
  }
  return `${describeRefusal(refusal)} Anyone you missed is back in Discover.`;
}
