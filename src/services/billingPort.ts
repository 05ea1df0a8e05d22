export interface StoreProduct {
  id: string;
  /** Localized by the store, for example "€12.99". */
  displayPrice: string;
  priceMicros: number;
}

/** A paid transaction. `signedPayload` is opaque to the app; only the server verifies it. */
export interface StoreTransaction {
  transactionId: string;
  productId: string;
  signedPayload: string;
}

export type PurchaseResult =
  | { status: 'purchased'; transaction: StoreTransaction }
  | { status: 'pending' | 'cancelled' | 'failed' };

export interface Billing {
  getProducts(): Promise<StoreProduct[]>;
  /** The store must echo `userId` in its signed events. */
  purchase(productId: string, userId: string): Promise<PurchaseResult>;
  /** The store account's current subscription transactions. */
  restore(): Promise<StoreTransaction[]>;
  /** Emits every unfinished transaction on subscription, then each one that completes later. */
  onTransaction(listener: (transaction: StoreTransaction) => void): () => void;
  /** Tells the store that the transaction was delivered, so it is not emitted again. */
  finishTransaction(transactionId: string): Promise<void>;
  openSubscriptionManagement(): Promise<void>;
}
