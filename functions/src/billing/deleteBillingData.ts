import type { ServerContext } from '../core/context';
import { deleteQueryResults } from '../core/documents';
import { commitOptimistically, updateIfUnchanged } from '../core/optimisticCommit';
import { getPurchaseLedger } from './purchaseLedger';

/**
 * Call it once the user's status is `deleted`. Ledger entries stay, without an owner, so that a
 * pack cannot be redeemed again and a running subscription can be restored to a new account.
 */
export async function deleteBillingData(context: ServerContext, userId: string): Promise<void> {
  const { balances, boosts, entitlements } = context.collections;
  // The precondition protects an entry that a new account has just restored.
  await commitOptimistically(context, async (batch) => {
    const entries = await getPurchaseLedger(context).where('userId', '==', userId).get();
    for (const entry of entries.docs) updateIfUnchanged(batch, entry, { userId: null });
  });
  await Promise.all([
    deleteQueryResults(boosts.where('userId', '==', userId)),
    entitlements.doc(userId).delete(),
    balances.doc(userId).delete(),
  ]);
}
