import { PACKS } from '@daylit/domain/billing/products';
import { DAY_MS, HOUR_MS } from '@daylit/domain/time';
import { handleStoreRequest } from '@daylit/functions/billing/cloudFunctions';
import { range, uniqBy } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { signStoreEvent } from '../../../dev/billing/signStoreEvent';
import { expectRefusal } from '../../support/expectRefusal';
import { createBillingServer, FIVE_BOOSTS_ID, PERIOD_MS, PLAN_ID } from './billingFixtures';

const LARGEST_PACKS = uniqBy(PACKS.toReversed(), (pack) => pack.benefit);

const server = createBillingServer();
const createBuyer = () => server.createMember({ photoAgesInDays: [] });

function listPermutations<Item>(items: Item[]): Item[][] {
  if (items.length === 0) return [[]];
  return items.flatMap((item, index) =>
    listPermutations(items.toSpliced(index, 1)).map((rest) => [item, ...rest]),
  );
}

describe('packs', () => {
  test.each(LARGEST_PACKS)(
    'credits $quantity $benefit for $id',
    async ({ id, benefit, quantity }) => {
      const buyer = await createBuyer();
      await server.purchaseProduct(buyer, id);
      expect(await server.readDocument(`balances/${buyer.id}`)).toMatchObject({
        [benefit]: quantity,
      });
    },
  );

  test('credits a transaction once when the app and the store send it simultaneously', async () => {
    const buyer = await createBuyer();
    const payment = server.createPayment(buyer, FIVE_BOOSTS_ID);
    await Promise.all(
      range(5).flatMap(() => [server.redeemEvent(buyer, payment), server.sendWebhook(payment)]),
    );
    expect(await server.readBoostCredits(buyer)).toBe(5);
  });

  test('credits each of several simultaneous purchases', async () => {
    const buyer = await createBuyer();
    await Promise.all(range(6).map(() => server.purchaseProduct(buyer, FIVE_BOOSTS_ID)));
    expect(await server.readBoostCredits(buyer)).toBe(30);
  });

  test.each(['cancellation', 'expiry'])('credits nothing for the %s of a payment', async (type) => {
    const buyer = await createBuyer();
    const event = server.createFollowUp(server.createPayment(buyer, FIVE_BOOSTS_ID), type);
    expect(await server.redeemEvent(buyer, event)).toEqual({ isGranted: false });
    expect(await server.readBoostCredits(buyer)).toBe(0);
  });

  test('delivers to a suspended member', async () => {
    const buyer = await createBuyer();
    await server.collections.users.doc(buyer.id).update({ status: 'suspended' });
    await server.purchaseProduct(buyer, FIVE_BOOSTS_ID);
    expect(await server.readBoostCredits(buyer)).toBe(5);
  });
});

describe('pack refunds', () => {
  test('stops at zero when part of the pack is spent', async () => {
    const buyer = await server.createMember();
    const payment = await server.purchaseProduct(buyer, FIVE_BOOSTS_ID);
    await server.call(buyer, 'startBoost');
    await server.sendFollowUp(payment, 'refund');
    expect(await server.readBoostCredits(buyer)).toBe(0);
  });

  test('leaves a later pack whole', async () => {
    const buyer = await server.createMember();
    const payment = await server.purchaseProduct(buyer, FIVE_BOOSTS_ID);
    await server.call(buyer, 'startBoost');
    server.clock.advanceTime(HOUR_MS);
    await server.purchaseProduct(buyer, FIVE_BOOSTS_ID);
    await server.sendFollowUp(payment, 'refund');
    expect(await server.readBoostCredits(buyer)).toBe(5);
  });

  test('applies a repeated refund once', async () => {
    const buyer = await createBuyer();
    await server.purchaseProduct(buyer, FIVE_BOOSTS_ID);
    const payment = await server.purchaseProduct(buyer, FIVE_BOOSTS_ID);
    await server.sendFollowUp(payment, 'refund');
    server.clock.advanceTime(HOUR_MS);
    await server.sendFollowUp(payment, 'refund');
    expect(await server.readBoostCredits(buyer)).toBe(5);
  });

  test('credits nothing for a purchase that arrives after its refund', async () => {
    const buyer = await createBuyer();
    const payment = server.createPayment(buyer, FIVE_BOOSTS_ID);
    await server.sendFollowUp(payment, 'refund');
    expect(await server.redeemEvent(buyer, payment)).toEqual({ isGranted: false });
    expect(await server.readBoostCredits(buyer)).toBe(0);
  });
});

describe('subscriptions', () => {
  test('grants the period that was paid for', async () => {
    const buyer = await createBuyer();
    const { expiresAt } = await server.purchaseProduct(buyer);
    expect(await server.readEntitlement(buyer)).toMatchObject({ subscribed: true, expiresAt });
  });

  test('grants a resubscription that reuses the original transaction id of another account', async () => {
    const [earlierBuyer, buyer] = await Promise.all([createBuyer(), createBuyer()]);
    const earlierPayment = await server.purchaseProduct(earlierBuyer);
    await server.sendFollowUp(earlierPayment, 'expiry');
    const { originalTransactionId } = earlierPayment;
    await server.redeemEvent(buyer, { ...server.createPayment(buyer), originalTransactionId });
    expect(await server.readEntitlement(buyer)).toMatchObject({ subscribed: true });
    expect(await server.readEntitlement(earlierBuyer)).toMatchObject({ subscribed: false });
  });

  test('keeps a new subscription that races the refund of an older one', async () => {
    const buyer = await createBuyer();
    const older = await server.purchaseProduct(buyer);
    await Promise.all([server.sendFollowUp(older, 'refund'), server.purchaseProduct(buyer)]);
    expect(await server.readEntitlement(buyer)).toMatchObject({ subscribed: true });
  });

  test('ends in one state for all 24 orders of its events', async () => {
    const startedAt = server.clock.getTime() - 3 * DAY_MS;

    async function applyPermutation(eventIndexes: number[]) {
      const buyer = await createBuyer();
      const payment = server.createPayment(buyer);
      payment.expiresAt = startedAt + PERIOD_MS;
      const renewal = server.createFollowUp(payment, 'renewal');
      const events = [
        payment,
        renewal,
        server.createFollowUp(renewal, 'cancellation'),
        server.createFollowUp(payment, 'refund'),
      ];
      for (const index of eventIndexes) {
        await server.sendWebhook({ ...events[index], occurredAt: startedAt + index * DAY_MS });
      }
      return server.readEntitlement(buyer);
    }

    const entitlements = await Promise.all(listPermutations(range(4)).map(applyPermutation));
    const expected = {
      subscribed: true,
      startedAt,
      expiresAt: startedAt + 2 * PERIOD_MS,
      willRenew: false,
    };
    expect(entitlements).toMatchObject(range(24).map(() => expected));
  });
});

describe.each([PLAN_ID, FIVE_BOOSTS_ID])('a refused event for %s', (productId) => {
  async function expectNoGrant(member: { id: string }) {
    expect(await server.readEntitlement(member)).toBeUndefined();
    expect(await server.readBoostCredits(member)).toBe(0);
  }

  test('grants nothing with the signature of a cheaper purchase', async () => {
    const buyer = await createBuyer();
    const [body] = signStoreEvent(server.createPayment(buyer, productId)).split('.');
    const [, signature] = signStoreEvent(server.createPayment(buyer, 'daylit.games.5')).split('.');
    await expectRefusal(
      server.call(buyer, 'redeemTransaction', { signedPayload: `${body}.${signature}` }),
      'purchaseNotVerified',
    );
    await expectNoGrant(buyer);
  });

  test.each(['before', 'after'])('grants another account nothing %s delivery', async (timing) => {
    const [buyer, other] = await Promise.all([createBuyer(), createBuyer()]);
    const payment = server.createPayment(buyer, productId);
    if (timing === 'after') await server.redeemEvent(buyer, payment);
    await expectRefusal(server.redeemEvent(other, payment), 'purchaseOfOtherAccount');
    await expectNoGrant(other);
  });
});

test('refuses a product that is not in the catalog as unavailable', async () => {
  await expectRefusal(server.purchaseProduct(await createBuyer(), 'daylit.unknown'), 'unavailable');
});

describe('the store webhook', () => {
  function sendRequest(body: string, { method = 'POST', context = server.context } = {}) {
    return handleStoreRequest(async () => context, { method, rawBody: Buffer.from(body) });
  }

  test('delivers a purchase that the app never sent', async () => {
    const buyer = await createBuyer();
    expect(await sendRequest(signStoreEvent(server.createPayment(buyer, FIVE_BOOSTS_ID)))).toBe(
      204,
    );
    expect(await server.readBoostCredits(buyer)).toBe(5);
  });

  test('answers 400 to an unsigned body', async () => {
    expect(await sendRequest(JSON.stringify(server.createPayment({ id: 'sam' })))).toBe(400);
  });

  test('answers 405 to a GET', async () => {
    expect(await sendRequest('', { method: 'GET' })).toBe(405);
  });

  test('answers 413 to an oversized body', async () => {
    expect(await sendRequest('x'.repeat(100_000))).toBe(413);
  });

  test('answers 503 without a verifier, so that the store resends', async () => {
    const { context } = createBillingServer({ billingVerifier: null });
    const body = signStoreEvent(server.createPayment({ id: 'sam' }));
    expect(await sendRequest(body, { context })).toBe(503);
  });
});
