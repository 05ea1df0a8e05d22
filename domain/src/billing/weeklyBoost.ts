import { BOOST_LIMITS } from '../limits/billing';
import type { Entitlement } from '../model/billing';
import { isSubscribed } from './entitlement';

/** Windows are fixed from the subscription's start, so an unused boost does not carry over. */
function getWindowStart({ startedAt }: Entitlement, now: number): number {
  const elapsedMs = Math.max(0, now - startedAt);
  return startedAt + elapsedMs - (elapsedMs % BOOST_LIMITS.freeBoostIntervalMs);
}

export function hasWeeklyBoost(entitlement: Entitlement | null | undefined, now: number): boolean {
  if (!entitlement || !isSubscribed(entitlement, now)) return false;
  const { lastWeeklyBoostAt } = entitlement;
  return lastWeeklyBoostAt === null || lastWeeklyBoostAt < getWindowStart(entitlement, now);
}

/** The start of the next window; null when the subscription will have ended by then. */
export function getNextWeeklyBoostTime(
  entitlement: Entitlement | null | undefined,
  now: number,
): number | null {
  if (!entitlement || !isSubscribed(entitlement, now)) return null;
  const nextWindowStart = getWindowStart(entitlement, now) + BOOST_LIMITS.freeBoostIntervalMs;
  return entitlement.willRenew || nextWindowStart < entitlement.expiresAt ? nextWindowStart : null;
}
