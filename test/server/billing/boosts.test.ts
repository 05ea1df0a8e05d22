import { DAY_MS, HOUR_MS, MINUTE_MS } from '@daylit/domain/time';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import type { MemberOptions } from '../../../dev/seed/createMember';
import { expectRefusal } from '../../support/expectRefusal';
import { readDeckIds } from '../discovery/discoveryHelpers';
import { createBillingServer, FIVE_BOOSTS_ID } from './billingFixtures';
import { countOutcomes } from '../countOutcomes';

async function createBoostOwner(options: MemberOptions = {}) {
  const server = createBillingServer();
  const owner = await server.createMember(options);
  await server.purchaseProduct(owner, FIVE_BOOSTS_ID);
  return { server, owner, startBoost: () => server.call(owner, 'startBoost') };
}

describe('startBoost', () => {
  test('refuses a second boost free of charge until 30 minutes have passed', async () => {
    const { server, owner, startBoost } = await createBoostOwner();
    await startBoost();
    server.clock.advanceTime(30 * MINUTE_MS - 1);
    await expectRefusal(startBoost(), 'boostRunning');
    expect(await server.readBoostCredits(owner)).toBe(4);
  });

  test('starts a second boost after exactly 30 minutes', async () => {
    const { server, startBoost } = await createBoostOwner();
    const { endsAt } = await startBoost();
    server.clock.advanceTime(30 * MINUTE_MS);
    expect(await startBoost()).toMatchObject({ endsAt: endsAt + 30 * MINUTE_MS });
  });

  test.each([
    { plan: 'free member', expectedCredits: 4 },
    { plan: 'subscriber', expectedCredits: 5 },
  ])('starts and spends one of 20 simultaneous boosts of a $plan', async (testCase) => {
    const { server, owner, startBoost } = await createBoostOwner();
    if (testCase.plan === 'subscriber') await server.purchaseProduct(owner);
    const outcomes = await countOutcomes(range(20).map(startBoost));
    expect(outcomes).toEqual({ accepted: 1, boostRunning: 19 });
    expect((await server.collections.boosts.get()).size).toBe(1);
    expect(await server.readBoostCredits(owner)).toBe(testCase.expectedCredits);
  });

  test('returns the first result for a replay after the boost has ended', async () => {
    const { server, owner } = await createBoostOwner();
    const sendRequest = () => server.call(owner, 'startBoost', {}, { operationId: 'boost-0001' });
    const result = await sendRequest();
    server.clock.advanceTime(HOUR_MS);
    expect(await sendRequest()).toEqual(result);
    expect(await server.readBoostCredits(owner)).toBe(4);
  });

  test('leaves a balance of zero when it races the refund of the last credit', async () => {
    const server = createBillingServer();
    const owner = await server.createMember();
    const payment = await server.purchaseProduct(owner, 'daylit.boosts.1');
    await countOutcomes([server.call(owner, 'startBoost'), server.sendFollowUp(payment, 'refund')]);
    expect(await server.readBoostCredits(owner)).toBe(0);
  });

  test('is refused free of charge while incognito', async () => {
    const { server, owner, startBoost } = await createBoostOwner();
    await server.purchaseProduct(owner);
    await server.call(owner, 'setIncognito', { enabled: true });
    await expectRefusal(startBoost(), 'boostWhileIncognito');
    expect(await server.readEntitlement(owner)).toMatchObject({ lastWeeklyBoostAt: null });
  });

  test('is refused free of charge without a live photo', async () => {
    const { server, owner, startBoost } = await createBoostOwner({ photoAgesInDays: [91] });
    await expectRefusal(startBoost(), 'noLivePhoto');
    expect(await server.readBoostCredits(owner)).toBe(5);
  });

  test('ranks the member above a nearer one only while it runs', async () => {
    const { server, owner, startBoost } = await createBoostOwner({
      position: { lat: 39, lng: -9.14 },
    });
    const [viewer, neighbor] = await Promise.all([server.createMember(), server.createMember()]);
    await startBoost();
    expect(await readDeckIds(server, viewer)).toEqual([owner.id, neighbor.id]);
    server.clock.advanceTime(30 * MINUTE_MS);
    expect(await readDeckIds(server, viewer)).toEqual([neighbor.id, owner.id]);
  });
});

describe('the weekly boost', () => {
  test.each([
    { rule: 'is spent before bought ones', boostDays: [0], expectedCredits: 5 },
    { rule: 'is given once per window', boostDays: [0, 6], expectedCredits: 4 },
    { rule: 'returns 7 days after the start', boostDays: [6, 7], expectedCredits: 5 },
    { rule: 'does not carry over', boostDays: [15, 16], expectedCredits: 4 },
  ])('$rule', async ({ boostDays, expectedCredits }) => {
    const { server, owner, startBoost } = await createBoostOwner();
    const { occurredAt } = await server.purchaseProduct(owner);
    for (const day of boostDays) {
      server.clock.setTime(occurredAt + day * DAY_MS);
      await startBoost();
    }
    expect(await server.readBoostCredits(owner)).toBe(expectedCredits);
  });

  test('is not given again by restoring the subscription', async () => {
    const { server, owner, startBoost } = await createBoostOwner();
    const payment = await server.purchaseProduct(owner);
    await startBoost();
    server.clock.advanceTime(HOUR_MS);
    await server.redeemEvent(owner, payment);
    await startBoost();
    expect(await server.readBoostCredits(owner)).toBe(4);
  });
});

describe('countBoostLikes', () => {
  test('returns only the number of likes that arrived while the boost ran', async () => {
    const { server, owner, startBoost } = await createBoostOwner();
    const receiveSwipe = async (kind: string) =>
      server.call(await server.createMember(), 'sendSwipe', { toId: owner.id, kind });
    await receiveSwipe('like');
    server.clock.advanceTime(1);
    const { boostId, endsAt } = await startBoost();
    await Promise.all(['like', 'super', 'pass'].map(receiveSwipe));
    server.clock.setTime(endsAt);
    await receiveSwipe('like');
    expect(await server.call(owner, 'countBoostLikes', { boostId })).toEqual({ likeCount: 2 });
  });

  test("refuses another member's boost", async () => {
    const { server, startBoost } = await createBoostOwner();
    const { boostId } = await startBoost();
    const other = await server.createMember();
    await expectRefusal(server.call(other, 'countBoostLikes', { boostId }), 'boostNotFound');
  });
});
