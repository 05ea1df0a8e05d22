import type { RateLimit } from '../contract/operation';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

export const SIGN_IN_LIMITS = {
  codeLength: 6,
  codeLifetimeMs: 10 * MINUTE_MS,
  maxCodeAttempts: 5,
  maxEmailLength: 254,
  maxPasskeys: 10,
  passkeyChallengeLifetimeMs: 5 * MINUTE_MS,
} as const;

/** Codes sent to one e-mail address or phone number, in sliding windows. */
export const CODE_DESTINATION_LIMITS: readonly RateLimit[] = [
  { maxCalls: 1, windowMs: MINUTE_MS },
  { maxCalls: 5, windowMs: HOUR_MS },
  { maxCalls: 10, windowMs: DAY_MS },
];

/** Codes requested from one IP address, which a mobile carrier shares among many phones. */
export const CODE_SENDER_LIMITS: readonly RateLimit[] = [
  { maxCalls: 60, windowMs: HOUR_MS },
  { maxCalls: 300, windowMs: DAY_MS },
];
