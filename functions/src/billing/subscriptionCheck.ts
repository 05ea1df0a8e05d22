import { isSubscribed } from '@daylit/domain/billing/entitlement';
import { Refusal } from '@daylit/domain/refusal';
import type { AccountContext } from '../core/context';

export async function hasSubscription(context: AccountContext): Promise<boolean> {
  const entitlement = await context.collections.entitlements.doc(context.userId).get();
  return isSubscribed(entitlement.data(), context.now);
}

export async function requireSubscription(context: AccountContext): Promise<void> {
  if (!(await hasSubscription(context))) throw new Refusal('subscriptionRequired');
}
