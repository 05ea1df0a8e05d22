import type { ServerContext } from '../core/context';
import { deleteQueryResults, iteratePages } from '../core/documents';
import { getPurchaseLedger } from './purchaseLedger';

/**
 * Call it once the user's status is `deleted`. Ledger entries stay, without an owner, so that a
 * pack cannot be redeemed again and a running subscription can be restored to a new account.
 */
export async function deleteBillingData(context: ServerContext, userId: string): Promise<void> {
  const { balances, boosts, entitlements } = context.collections;
  for await (const entries of iteratePages(
    getPurchaseLedger(context).where('userId', '==', userId),
  )) {
    const batch = context.firestore.batch();
    for (const entry of entries) batch.update(entry.ref, { userId: null });
    await batch.commit();
  }
  await Promise.all([
    deleteQueryResults(boosts.where('userId', '==', userId)),
    entitlements.doc(userId).delete(),
    balances.doc(userId).delete(),
  ]);
}
