import type { Entitlement } from '../model/billing';

/** The time at which the perks stop; 0 when there is no paid subscription. */
export function getSubscriptionEnd(entitlement: Entitlement | null | undefined): number {
  return entitlement?.subscribed ? entitlement.expiresAt : 0;
}

export function isSubscribed(entitlement: Entitlement | null | undefined, now: number): boolean {
  return now < getSubscriptionEnd(entitlement);
}
