import { z } from 'zod';
import { POWER_UPS } from '../model/billing';
import { HOUR_MS, MINUTE_MS } from '../time';

export type RouterName = 'signIn' | 'api' | 'photos' | 'moderation';

/**
 * - `public`: anyone.
 * - `account`: signed in, with or without a profile.
 * - `member`: has a profile, even while suspended or banned.
 * - `active`: has a profile with the status `active`.
 * - `moderator`: holds the moderator role and is under no sanction.
 */
export type AccessLevel = 'public' | 'account' | 'member' | 'active' | 'moderator';

/** Counted per user id, or per IP address for a public operation. */
export interface RateLimit {
  maxCalls: number;
  windowMs: number;
}

export interface OperationDefinition {
  router: RouterName;
  access: AccessLevel;
  rateLimit: RateLimit;
  input: z.ZodType;
  /** The router parses every result with this schema, which strips undeclared fields. */
  output: z.ZodType;
}

export type OperationTable = Record<string, OperationDefinition>;

export function limitPerMinute(maxCalls: number): RateLimit {
  return { maxCalls, windowMs: MINUTE_MS };
}

export function limitPerHour(maxCalls: number): RateLimit {
  return { maxCalls, windowMs: HOUR_MS };
}

export const refusalDetailsSchema = z.object({
  /** Member-facing text of the first failed input rule. */
  reason: z.string().optional(),
  retryAfterMs: z.number().optional(),
  remainingAttempts: z.number().optional(),
  powerUp: z.enum(POWER_UPS).optional(),
});
export type RefusalDetails = z.infer<typeof refusalDetailsSchema>;

export type RefusalTable = Record<string, string | ((details: RefusalDetails) => string)>;
