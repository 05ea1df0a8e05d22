import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

export const BOOST_LIMITS = {
  durationMs: 30 * MINUTE_MS,
  freeBoostIntervalMs: 7 * DAY_MS,
} as const;

export const BILLING_LIMITS = {
  maxSignedPayloadLength: 32_000,
  /** A renewal that arrives this long after the paid period still continues a trip. */
  renewalGraceMs: HOUR_MS,
} as const;
