import type { VerifiedStoreEvent } from '../storeEvents';

export const PERKS = [
  'likedYou',
  'unlimitedLikes',
  'rewind',
  'weeklyBoost',
  'hardFilters',
  'incognito',
  'travel',
] as const;
export type Perk = (typeof PERKS)[number];

export const POWER_UPS = ['superLikes', 'boosts', 'extensions', 'recovers', 'games'] as const;
export type PowerUp = (typeof POWER_UPS)[number];

/** `balances/{userId}`; created with the profile. */
export interface Balance extends Record<PowerUp, number> {
  userId: string;
  /** Likes spent in the day that ends at `likesResetAt`. */
  likesToday: number;
  superLikesToday: number;
  likesResetAt: number;
  /** The time zone in which `likesResetAt` is midnight. */
  resetTimeZone: string;
  /** Operation id of the latest swipe charged to this balance. */
  lastSwipeOperationId?: string;
}

/** `entitlements/{userId}`; absent until the first subscription. */
export interface Entitlement {
  userId: string;
  subscribed: boolean;
  expiresAt: number;
  lastWeeklyBoostAt: number | null;
  productId: string;
  startedAt: number;
  willRenew: boolean;
  /** Incremented by every store event, so that a concurrent event fails its precondition. */
  revision?: number;
}

/** `boosts/{id}` */
export interface Boost {
  id: string;
  userId: string;
  startsAt: number;
  endsAt: number;
}

/** A verified event without its user id, and with a hash in place of its transaction id. */
export type LedgerEvent = Omit<VerifiedStoreEvent, 'userId' | 'originalTransactionId'>;

/** `purchaseLedger/{hash}`: one subscription or pack; server only. */
export interface LedgerEntry {
  /** Null once the owner has deleted their account. */
  userId: string | null;
  benefit: 'plus' | PowerUp;
  events: LedgerEvent[];
  /** When a pack's credits were added to a balance; null before that, and for a subscription. */
  creditedAt: number | null;
  /** A copy of the entitlement's field, which follows a subscription to a restoring account. */
  lastWeeklyBoostAt?: number;
}
