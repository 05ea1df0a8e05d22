import { useState } from 'react';
import type { Billing } from '../../services/billingPort';
import {
  deliverTransaction,
  transactionDelivered,
  type DeliveryResult,
} from '../../store/deliverTransaction';
import { useAppDispatch } from '../../store/hooks';
import { useOwnUserId } from '../useAccountSession';
import { useActionListener } from '../useActionListener';
import { usePorts } from '../usePorts';

export type CheckoutResult =
  | DeliveryResult
  | { status: 'pending' | 'cancelled' | 'failed' | 'storeUnreachable' | 'nothingToRestore' };

type CheckoutTask = 'purchase' | 'restore';

export function useCheckout() {
  const ports = usePorts();
  const userId = useOwnUserId();
  const dispatch = useAppDispatch();
  const [activeTask, setActiveTask] = useState<CheckoutTask | null>(null);
  const [result, setResult] = useState<CheckoutResult | null>(null);
  useActionListener(transactionDelivered, () => setResult({ status: 'delivered' }));

  async function runTask(
    task: CheckoutTask,
    callStore: (billing: Billing) => Promise<CheckoutResult>,
  ) {
    if (!ports.billing || activeTask !== null) return;
    setActiveTask(task);
    setResult(null);
    setResult(
      await callStore(ports.billing).catch(() => ({ status: 'storeUnreachable' as const })),
    );
    setActiveTask(null);
  }

  function purchaseProduct(productId: string) {
    void runTask('purchase', async (billing) => {
      const purchase = await billing.purchase(productId, userId);
      if (purchase.status !== 'purchased') return purchase;
      return dispatch(deliverTransaction(billing, purchase.transaction));
    });
  }

  function restoreSubscription() {
    void runTask('restore', async (billing) => {
      const transactions = await billing.restore();
      const results = await Promise.all(
        transactions.map((transaction) => dispatch(deliverTransaction(billing, transaction))),
      );
      const delivery = results.find(({ status }) => status === 'delivered');
      return delivery ?? results[0] ?? { status: 'nothingToRestore' };
    });
  }

  return { activeTask, result, purchaseProduct, restoreSubscription };
}

export type Checkout = ReturnType<typeof useCheckout>;
