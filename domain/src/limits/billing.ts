import { DAY_MS, MINUTE_MS } from '../time';

export const BOOST_LIMITS = {
  durationMs: 30 * MINUTE_MS,
  freeBoostIntervalMs: 7 * DAY_MS,
} as const;
