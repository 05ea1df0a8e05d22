import { PACKS, PLANS } from '@daylit/domain/billing/products';
import { describe, expect, onTestFinished, test } from 'vitest';
import type { Billing, PurchaseResult, StoreTransaction } from '../../src/services/billingPort';
import { DELIVERY_POLL_OPTIONS } from './delivery';

export const BUYER_ID = 'contract-member';
export const PLAN_ID = PLANS[0].id;
export const PACK_ID = PACKS[0].id;

export interface BillingHarness {
  /** A device on a store account without purchases, whose payments end as `paymentStatus`. */
  createBilling: (paymentStatus: PurchaseResult['status']) => Billing;
  approvePendingPayment: () => Promise<unknown>;
}

export async function purchaseProduct(billing: Billing, productId: string) {
  const result = await billing.purchase(productId, BUYER_ID);
  if (result.status !== 'purchased') throw new Error(`Purchase ended as ${result.status}`);
  return result.transaction;
}

function recordTransactions(billing: Billing) {
  const transactions: StoreTransaction[] = [];
  const unsubscribe = billing.onTransaction((transaction) => transactions.push(transaction));
  onTestFinished(unsubscribe);
  return { unsubscribe, listProductIds: () => transactions.map(({ productId }) => productId) };
}

export function describeBillingContract(name: string, harness: BillingHarness) {
  describe(`Billing contract: ${name}`, () => {
    test('prices every product of the catalog', async () => {
      const products = await harness.createBilling('purchased').getProducts();
      const pricedIds = products
        .filter(({ displayPrice, priceMicros }) => /\d/.test(displayPrice) && priceMicros > 0)
        .map(({ id }) => id);
      expect(pricedIds.sort()).toEqual([...PLANS, ...PACKS].map(({ id }) => id).sort());
    });

    test.each(['failed', 'cancelled', 'pending'] as const)(
      'resolves a %s payment without a transaction',
      async (status) => {
        const billing = harness.createBilling(status);
        expect(await billing.purchase(PLAN_ID, BUYER_ID)).toEqual({ status });
        expect(await billing.restore()).toEqual([]);
      },
    );

    test('emits only unfinished transactions to a new listener', async () => {
      const billing = harness.createBilling('purchased');
      await billing.finishTransaction((await purchaseProduct(billing, PLAN_ID)).transactionId);
      await purchaseProduct(billing, PACK_ID);
      const { listProductIds } = recordTransactions(billing);
      await expect.poll(listProductIds, DELIVERY_POLL_OPTIONS).toEqual([PACK_ID]);
    });

    test('emits a pending payment once it is approved', async () => {
      const billing = harness.createBilling('pending');
      const { listProductIds } = recordTransactions(billing);
      await billing.purchase(PACK_ID, BUYER_ID);
      await harness.approvePendingPayment();
      await expect.poll(listProductIds, DELIVERY_POLL_OPTIONS).toEqual([PACK_ID]);
    });

    test('emits nothing to a listener that has unsubscribed', async () => {
      const billing = harness.createBilling('purchased');
      await purchaseProduct(billing, PACK_ID);
      const removed = recordTransactions(billing);
      removed.unsubscribe();
      const active = recordTransactions(billing);
      await expect.poll(active.listProductIds, DELIVERY_POLL_OPTIONS).toEqual([PACK_ID]);
      expect(removed.listProductIds()).toEqual([]);
    });

    test('restores a finished subscription and no pack', async () => {
      const billing = harness.createBilling('purchased');
      for (const productId of [PLAN_ID, PACK_ID]) {
        await billing.finishTransaction((await purchaseProduct(billing, productId)).transactionId);
      }
      expect(await billing.restore()).toMatchObject([{ productId: PLAN_ID }]);
    });
  });
}
