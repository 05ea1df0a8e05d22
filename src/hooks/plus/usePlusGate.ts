import type { Perk } from '@daylit/domain/model/billing';
import { useCallback } from 'react';
import { useIsSubscriber } from '../useAccount';
import { useRootNavigation } from '../useRootNavigation';
import { deferAction } from './useDeferredAction';

/** `requirePlus` runs `action` at once for a subscriber, and otherwise after they have paid. */
export function usePlusGate() {
  const navigation = useRootNavigation();
  const isSubscriber = useIsSubscriber();
  return useCallback(
    function requirePlus(perk: Perk, action: () => void) {
      if (isSubscriber) action();
      else navigation.navigate('Paywall', { perk, actionId: deferAction(action) });
    },
    [isSubscriber, navigation],
  );
}
