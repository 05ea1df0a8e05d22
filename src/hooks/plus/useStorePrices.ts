import { useEffect, useState } from 'react';
import type { StoreProduct } from '../../services/billingPort';
import { useIsOnline } from '../useIsOnline';
import { usePorts } from '../usePorts';

type PriceState =
  { status: 'unavailable' | 'loading' | 'failed' } | { status: 'loaded'; prices: StoreProduct[] };

/** `unavailable` means that this build has no Billing port. Reconnecting loads the prices again. */
export function useStorePrices(): PriceState & { reloadPrices: () => void } {
  const { billing } = usePorts();
  const isOnline = useIsOnline();
  const [state, setState] = useState<PriceState>({ status: billing ? 'loading' : 'unavailable' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    billing?.getProducts().then(
      (prices) => {
        if (isCurrent) setState({ status: 'loaded', prices });
      },
      () => {
        if (isCurrent) setState({ status: 'failed' });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, billing, isOnline]);

  function reloadPrices() {
    setState({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  }

  return { ...state, reloadPrices };
}

export type StorePrices = ReturnType<typeof useStorePrices>;
