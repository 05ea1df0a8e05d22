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
}

/** `boosts/{id}` */
export interface Boost {
  id: string;
  userId: string;
  startsAt: number;
  endsAt: number;
}
