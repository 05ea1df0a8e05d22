import { debounce } from 'es-toolkit';
import { useEffect, useMemo, useReducer } from 'react';
import {
  deliverTransaction,
  transactionDelayed,
  transactionDelivered,
} from '../../store/deliverTransaction';
import { useAppDispatch } from '../../store/hooks';
import { useActionListener } from '../useActionListener';
import { useIsOnline } from '../useIsOnline';
import { usePorts } from '../usePorts';

const RETRY_DELAY_MS = 15_000;

/** Delivers what was paid for outside a purchase screen: before a crash, or on later approval. */
export function useTransactionDelivery(onDelivered: (productId: string) => void): void {
  const { billing } = usePorts();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [attemptCount, startAttempt] = useReducer((count: number) => count + 1, 0);
  const scheduleAttempt = useMemo(() => debounce(startAttempt, RETRY_DELAY_MS), []);

  // Each new subscription makes the store emit its unfinished transactions again.
  useEffect(() => {
    if (!isOnline) return;
    return billing?.onTransaction((transaction) => {
      void dispatch(deliverTransaction(billing, transaction));
    });
  }, [attemptCount, billing, dispatch, isOnline]);

  useEffect(() => () => scheduleAttempt.cancel(), [scheduleAttempt]);
  useActionListener(transactionDelayed, () => scheduleAttempt());
  useActionListener(transactionDelivered, ({ productId }) => onDelivered(productId));
}
