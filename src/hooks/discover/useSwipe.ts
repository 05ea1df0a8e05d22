import type { MemberCard } from '@daylit/domain/contract/cards';
import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import type { SwipeKind } from '@daylit/domain/model/matching';
import { useCallback } from 'react';
import { queueSwipe } from '../../store/deck/swipeThunks';
import { useAppDispatch } from '../../store/hooks';
import { useOpenIncognitoDialog } from '../plus/useIncognitoDialog';
import { useOpenStore } from '../plus/useOpenStore';
import { usePlusGate } from '../plus/usePlusGate';
import { usePorts } from '../usePorts';
import { useToast } from '../useToast';

/**
 * The returned function gives false when the swipe was not made. If the Paywall or the Store opened
 * instead, the swipe is made after the purchase.
 */
export function useSwipe(): (card: MemberCard, kind: SwipeKind) => boolean {
  const dispatch = useAppDispatch();
  const { haptics } = usePorts();
  const showToast = useToast();
  const requirePlus = usePlusGate();
  const openStore = useOpenStore();
  const openIncognitoDialog = useOpenIncognitoDialog();

  return useCallback(
    (card, kind) => {
      function submitSwipe() {
        const refusal = dispatch(queueSwipe(card, kind));
        if (!refusal) haptics.playLight();
        return refusal;
      }

      const refusal = submitSwipe();
      if (!refusal) return true;
      if (refusal.code === 'noLikesLeft') requirePlus('unlimitedLikes', submitSwipe);
      else if (refusal.code === 'noCredit') openStore('superLikes', submitSwipe);
      else if (refusal.code === 'incognitoLapsed') openIncognitoDialog();
      else showToast(describeRefusal(refusal), 'error');
      return false;
    },
    [dispatch, haptics, openIncognitoDialog, openStore, requirePlus, showToast],
  );
}
