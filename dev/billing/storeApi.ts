import type { StoreProduct, StoreTransaction } from '../../src/services/billingPort';
import { getDevApiUrl } from '../services/devApi';
import { createRpcClient, type RpcClient } from '../services/rpc';
import type { StackPorts } from '../stackPorts';

/** Every device's subscription page lists this store account's purchases beside its own. */
export const SEED_STORE_ACCOUNT_ID = 'seed';

export const STORE_ACTION_LABELS = {
  approve: 'Approve',
  renew: 'Renew',
  cancel: 'Cancel renewal',
  lapse: 'Lapse',
  refund: 'Refund',
};
export type StoreAction = keyof typeof STORE_ACTION_LABELS;

export type OrderState = 'pending' | 'paid' | 'cancelled' | 'lapsed' | 'refunded';

export interface OrderRequest {
  /** Stands for an Apple or Google account; it outlives the Daylit accounts used on a device. */
  storeAccountId: string;
  userId: string;
  productId: string;
}

export interface OrderSummary extends OrderRequest {
  id: string;
  title: string;
  state: OrderState;
  actions: StoreAction[];
}

export interface StoreListing extends StoreProduct {
  title: string;
}

/** The simulated app store. An order is one pack, or one subscription with all its renewals. */
export interface StoreApi {
  listStoreProducts: () => StoreListing[];
  /** Returns the id of a pending order. */
  createOrder: (request: OrderRequest) => string;
  /** Returns the signed event that reports the action. */
  applyOrderAction: (orderId: string, action: StoreAction) => Promise<StoreTransaction>;
  listOrders: () => OrderSummary[];
  readPaymentQueue: (storeAccountId: string) => {
    unfinishedTransactions: StoreTransaction[];
    hasPendingOrder: boolean;
  };
  listSubscriptionTransactions: (storeAccountId: string) => StoreTransaction[];
  finishTransaction: (transactionId: string) => void;
}

export type StoreApiClient = RpcClient<StoreApi>;

export function createStoreApiClient(ports: Pick<StackPorts, 'devApi'>): StoreApiClient {
  return createRpcClient<StoreApi>(getDevApiUrl(ports));
}
