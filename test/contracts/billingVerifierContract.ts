import type { BillingVerifier } from '@daylit/functions/ports';
import { describe, expect, test } from 'vitest';
import type { StoreTransaction } from '../../src/services/billingPort';
import {
  BUYER_ID,
  PACK_ID,
  PLAN_ID,
  purchaseProduct,
  type BillingHarness,
} from './billingContract';

interface VerifierHarness extends Pick<BillingHarness, 'createBilling'> {
  verifier: BillingVerifier;
  /** Changes a subscription in the store and returns the body that the store posts for it. */
  captureWebhookBody: (
    transaction: StoreTransaction,
    action: 'renew' | 'cancel' | 'lapse' | 'refund',
  ) => Promise<string>;
}

export function describeBillingVerifierContract(name: string, harness: VerifierHarness) {
  const { verifier, captureWebhookBody } = harness;
  const createTransaction = (productId: string) =>
    purchaseProduct(harness.createBilling('purchased'), productId);

  describe(`BillingVerifier contract: ${name}`, () => {
    test('reads the buyer, product and transaction of a pack', async () => {
      const { transactionId, signedPayload } = await createTransaction(PACK_ID);
      expect(await verifier.verifyEvent(signedPayload)).toEqual({
        type: 'purchase',
        transactionId,
        originalTransactionId: transactionId,
        productId: PACK_ID,
        userId: BUYER_ID,
        occurredAt: expect.any(Number),
        expiresAt: null,
      });
    });

    test('reads a renewal as a new payment for a later period of the same subscription', async () => {
      const transaction = await createTransaction(PLAN_ID);
      const purchase = await verifier.verifyEvent(transaction.signedPayload);
      const renewal = await verifier.verifyEvent(await captureWebhookBody(transaction, 'renew'));
      expect(renewal).toMatchObject({
        type: 'renewal',
        originalTransactionId: transaction.transactionId,
      });
      expect(renewal?.transactionId).not.toBe(transaction.transactionId);
      expect(renewal?.expiresAt).toBeGreaterThan(purchase?.expiresAt ?? Infinity);
    });

    test.each([
      ['cancellation', 'cancel'],
      ['expiry', 'lapse'],
      ['refund', 'refund'],
    ] as const)("repeats the payment's id and period in its %s", async (type, action) => {
      const transaction = await createTransaction(PLAN_ID);
      const purchase = await verifier.verifyEvent(transaction.signedPayload);
      const event = await verifier.verifyEvent(await captureWebhookBody(transaction, action));
      expect(event).toEqual({ ...purchase, type, occurredAt: expect.any(Number) });
    });

    test('returns null for a payload with one character changed', async () => {
      const characters = [...(await createTransaction(PACK_ID)).signedPayload];
      const index = Math.floor(characters.length / 2);
      characters[index] = characters[index] === 'A' ? 'B' : 'A';
      expect(await verifier.verifyEvent(characters.join(''))).toBeNull();
    });

    test.each(['', '{}', 'not.a.payload'])('returns null for the payload "%s"', async (payload) => {
      expect(await verifier.verifyEvent(payload)).toBeNull();
    });
  });
}
