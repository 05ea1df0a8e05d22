export type StoreEventType = 'purchase' | 'renewal' | 'cancellation' | 'expiry' | 'refund';

/** An app-store event whose signature the server has verified. Times are epoch milliseconds. */
export interface VerifiedStoreEvent {
  type: StoreEventType;
  /** Identifies one payment. A cancellation, expiry or refund repeats the id of its payment. */
  transactionId: string;
  /** The first payment of a subscription; equals `transactionId` for a pack. */
  originalTransactionId: string;
  productId: string;
  /** The Daylit user id that the app attached to the purchase. */
  userId: string;
  occurredAt: number;
  /** End of the paid period; null for a pack. */
  expiresAt: number | null;
}
