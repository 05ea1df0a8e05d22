import { expect, test } from 'vitest';
import { expectRefusal } from '../../support/expectRefusal';
import { createBillingServer, FIVE_BOOSTS_ID, type BillingServer } from './billingFixtures';

const BILLING_COLLECTIONS = ['purchaseLedger', 'entitlements', 'balances', 'boosts'];

async function createDeletedBuyer() {
  const server = createBillingServer();
  const [buyer, successor] = await Promise.all([server.createMember(), server.createMember()]);
  const subscription = await server.purchaseProduct(buyer);
  const pack = await server.purchaseProduct(buyer, FIVE_BOOSTS_ID);
  await server.call(buyer, 'startBoost');
  await server.call(buyer, 'deleteAccount');
  return { server, buyer, successor, subscription, pack };
}

async function serializeBillingData({ firestore }: BillingServer) {
  const snapshots = await Promise.all(
    BILLING_COLLECTIONS.map((name) => firestore.collection(name).get()),
  );
  const documents = snapshots.flatMap(({ docs }) => docs);
  return JSON.stringify(documents.map((document) => [document.id, document.data()]));
}

test('keeps neither the user id nor a store transaction id', async () => {
  const { server, buyer, subscription, pack } = await createDeletedBuyer();
  const identifiers = [buyer.id, subscription.transactionId, pack.transactionId];
  expect(await serializeBillingData(server)).not.toMatch(new RegExp(identifiers.join('|')));
});

test('does not store the user id from a later store event', async () => {
  const { server, buyer, subscription } = await createDeletedBuyer();
  await server.sendFollowUp(subscription, 'renewal');
  await server.sendWebhook(server.createPayment(buyer, FIVE_BOOSTS_ID));
  expect(await serializeBillingData(server)).not.toContain(buyer.id);
});

test('restores the subscription to a new account, with a renewal made in between', async () => {
  const { server, successor, subscription } = await createDeletedBuyer();
  const renewal = server.createFollowUp(subscription, 'renewal');
  await server.sendWebhook(renewal);
  await server.redeemEvent(successor, subscription);
  expect(await server.readEntitlement(successor)).toMatchObject({
    subscribed: true,
    expiresAt: renewal.expiresAt,
  });
});

test('applies later store events to the account that restored it', async () => {
  const { server, successor, subscription } = await createDeletedBuyer();
  await server.redeemEvent(successor, subscription);
  await server.sendFollowUp(subscription, 'refund');
  expect(await server.readEntitlement(successor)).toMatchObject({ subscribed: false });
});

test('does not give the spent weekly boost again to the account that restored it', async () => {
  const { server, successor, subscription } = await createDeletedBuyer();
  await server.redeemEvent(successor, subscription);
  await expectRefusal(server.call(successor, 'startBoost'), 'noCredit');
});

test('restores a subscription to one account only', async () => {
  const { server, successor, subscription } = await createDeletedBuyer();
  await server.redeemEvent(successor, subscription);
  const other = await server.createMember();
  await expectRefusal(server.redeemEvent(other, subscription), 'purchaseOfOtherAccount');
});

test('does not credit a delivered pack again', async () => {
  const { server, successor, pack } = await createDeletedBuyer();
  await server.redeemEvent(successor, pack);
  expect(await server.readBoostCredits(successor)).toBe(0);
});

test('credits a pack that was paid for but never delivered', async () => {
  const { server, buyer, successor } = await createDeletedBuyer();
  await server.redeemEvent(successor, server.createPayment(buyer, FIVE_BOOSTS_ID));
  expect(await server.readBoostCredits(successor)).toBe(5);
});
