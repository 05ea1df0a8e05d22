import { noop, once, randomInt } from 'es-toolkit';
import type { Billing, StoreTransaction } from '../../src/services/billingPort';
import type { StoreApiClient, StoreListing } from './storeApi';
import { getStoreListing } from './storeListings';

const ACCOUNT_KEY = 'dev-device/store-account';
const POLL_INTERVAL_MS = 500;

export type PaymentChoice = 'purchased' | 'pending' | 'failed' | 'cancelled';

interface BillingClientOptions {
  callStore: StoreApiClient;
  /** Satisfied by AsyncStorage. */
  storage: {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
  };
  promptForPayment: (listing: StoreListing) => Promise<PaymentChoice>;
  showOrders: (storeAccountId: string) => Promise<void>;
}

/** The device's side of the dev store. Runs in a browser, on a phone and in Node. */
export function createBillingClient(options: BillingClientOptions): Billing {
  const { callStore, storage, promptForPayment, showOrders } = options;
  let isPolling = false;

  const getStoreAccountId = once(async () => {
    const storeAccountId = (await storage.getItem(ACCOUNT_KEY)) ?? `device-${randomInt(2 ** 48)}`;
    await storage.setItem(ACCOUNT_KEY, storeAccountId);
    return storeAccountId;
  });

  /** Reads the queue once, and polls it only after an order has been left pending. */
  function watchPaymentQueue(listener: (transaction: StoreTransaction) => void) {
    const emittedIds = new Set<string>();
    let isSubscribed = true;

    async function emitTransactions() {
      const queue = await callStore('readPaymentQueue', await getStoreAccountId());
      if (!isSubscribed) return;
      isPolling ||= queue.hasPendingOrder;
      for (const transaction of queue.unfinishedTransactions) {
        if (!emittedIds.has(transaction.transactionId)) listener(transaction);
        emittedIds.add(transaction.transactionId);
      }
    }

    emitTransactions().catch(noop);
    const intervalId = setInterval(() => {
      if (isPolling) emitTransactions().catch(noop);
    }, POLL_INTERVAL_MS);
    return () => {
      isSubscribed = false;
      clearInterval(intervalId);
    };
  }

  return {
    getProducts: () => callStore('listStoreProducts'),
    async purchase(productId, userId) {
      const choice = await promptForPayment(getStoreListing(productId));
      if (choice === 'failed' || choice === 'cancelled') return { status: choice };

      const storeAccountId = await getStoreAccountId();
      const orderId = await callStore('createOrder', { storeAccountId, userId, productId });
      if (choice === 'pending') {
        isPolling = true;
        return { status: choice };
      }
      const transaction = await callStore('applyOrderAction', orderId, 'approve');
      return { status: choice, transaction };
    },
    restore: async () => callStore('listSubscriptionTransactions', await getStoreAccountId()),
    onTransaction: watchPaymentQueue,
    finishTransaction: (transactionId) => callStore('finishTransaction', transactionId),
    openSubscriptionManagement: async () => showOrders(await getStoreAccountId()),
  };
}
