import type { PowerUp } from '@daylit/domain/model/billing';
import { useCallback } from 'react';
import { useRootNavigation } from '../useRootNavigation';
import { deferAction } from './useDeferredAction';

/** With `onPurchased`, the Store closes once the balance of `powerUp` has grown, and calls it. */
export function useOpenStore() {
  const navigation = useRootNavigation();
  return useCallback(
    function openStore(powerUp?: PowerUp, onPurchased?: () => void) {
      navigation.navigate('Store', { powerUp, actionId: onPurchased && deferAction(onPurchased) });
    },
    [navigation],
  );
}
