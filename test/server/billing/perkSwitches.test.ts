import { DAY_MS, MINUTE_MS } from '@daylit/domain/time';
import { findCity } from '@daylit/functions/accounts/cities';
import { describe, expect, test } from 'vitest';
import { TOKYO } from '../../../dev/seed/cities';
import { SUGGESTED_CITIES } from '../../../src/screens/travel/suggestedCities';
import { expectRefusal } from '../../support/expectRefusal';
import { CITY_IDS } from '../accounts/cityIds';
import { readDeckIds } from '../discovery/discoveryHelpers';
import { createBillingServer, PERIOD_MS } from './billingFixtures';

const ENDINGS = ['elapsed period', 'expiry', 'refund'] as const;

async function createSubscriber() {
  const server = createBillingServer();
  const [member, neighbor] = await Promise.all([server.createMember(), server.createMember()]);
  const payment = await server.purchaseProduct(member);

  async function endSubscription(ending: (typeof ENDINGS)[number]) {
    if (ending === 'elapsed period') server.clock.advanceTime(PERIOD_MS);
    else await server.sendFollowUp(payment, ending);
  }

  return { server, member, neighbor, payment, endSubscription };
}

describe('incognito', () => {
  async function createIncognitoMember() {
    const fixture = await createSubscriber();
    await fixture.server.call(fixture.member, 'setIncognito', { enabled: true });
    return fixture;
  }

  test('hides the member before the call returns', async () => {
    const { server, neighbor } = await createIncognitoMember();
    expect(await readDeckIds(server, neighbor)).toEqual([]);
  });

  test('shows the member to someone whom they have liked', async () => {
    const { server, member, neighbor } = await createIncognitoMember();
    await server.call(member, 'sendSwipe', { toId: neighbor.id, kind: 'like' });
    expect(await readDeckIds(server, neighbor)).toEqual([member.id]);
  });

  test.each(ENDINGS)('keeps the member hidden after the %s', async (ending) => {
    const { server, member, neighbor, endSubscription } = await createIncognitoMember();
    await endSubscription(ending);
    expect(await readDeckIds(server, neighbor)).toEqual([]);
    await expectRefusal(
      server.call(neighbor, 'getProfile', { userId: member.id }),
      'memberUnavailable',
    );
  });

  test('refuses swipes after a lapse', async () => {
    const { server, member, neighbor, endSubscription } = await createIncognitoMember();
    await endSubscription('expiry');
    await expectRefusal(
      server.call(member, 'sendSwipe', { toId: neighbor.id, kind: 'like' }),
      'incognitoLapsed',
    );
  });

  test('shows a lapsed member who switches it off', async () => {
    const { server, member, neighbor, endSubscription } = await createIncognitoMember();
    await endSubscription('expiry');
    await server.call(member, 'setIncognito', { enabled: false });
    expect(await readDeckIds(server, neighbor)).toEqual([member.id]);
  });
});

describe('travel', () => {
  async function createTraveler() {
    const fixture = await createSubscriber();
    const resident = await fixture.server.createMember({ position: TOKYO });
    await fixture.server.call(fixture.member, 'startTravel', { cityId: CITY_IDS.tokyo });
    return { ...fixture, resident };
  }

  test('marks the traveler as visiting at the destination', async () => {
    const { server, member, resident } = await createTraveler();
    const { cards } = await server.call(resident, 'getDeck');
    expect(cards).toMatchObject([{ id: member.id, isVisiting: true }]);
  });

  test('hides the traveler at home until they return', async () => {
    const { server, member, neighbor } = await createTraveler();
    expect(await readDeckIds(server, neighbor)).toEqual([]);
    await server.call(member, 'endTravel');
    expect(await readDeckIds(server, neighbor)).toEqual([member.id]);
  });

  test.each(ENDINGS)('returns the traveler home after the %s', async (ending) => {
    const { server, member, neighbor, resident, endSubscription } = await createTraveler();
    await endSubscription(ending);
    expect(await readDeckIds(server, neighbor)).toEqual([member.id]);
    expect(await readDeckIds(server, resident)).toEqual([]);
  });

  test.each(ENDINGS)('does not resume at a new subscription after the %s', async (ending) => {
    const { server, member, neighbor, resident, endSubscription } = await createTraveler();
    await endSubscription(ending);
    await server.purchaseProduct(member);
    expect(await readDeckIds(server, member)).toEqual([neighbor.id]);
    expect(await readDeckIds(server, resident)).toEqual([]);
  });

  test.each([
    { timing: 'a day early', delayMs: -DAY_MS, isVisiting: true },
    { timing: 'five minutes late', delayMs: 5 * MINUTE_MS, isVisiting: true },
    { timing: 'a week late', delayMs: 7 * DAY_MS, isVisiting: false },
  ])('has isVisiting $isVisiting after a renewal $timing', async ({ delayMs, isVisiting }) => {
    const { server, member, resident, payment } = await createTraveler();
    server.clock.advanceTime(PERIOD_MS + delayMs);
    await server.sendFollowUp(payment, 'renewal');
    server.clock.advanceTime(2 * DAY_MS);
    expect(await readDeckIds(server, resident)).toEqual(isVisiting ? [member.id] : []);
  });

  test.each(SUGGESTED_CITIES)('knows the suggested city $name by its id', async ({ id, name }) => {
    expect(await findCity(id)).toMatchObject({ name });
  });

  test('refuses an unknown city', async () => {
    const { server, member } = await createSubscriber();
    await expectRefusal(server.call(member, 'startTravel', { cityId: 1 }), 'cityNotFound');
  });
});

test('does not resume hard filters at a new subscription', async () => {
  const { server, member, endSubscription } = await createSubscriber();
  await server.call(member, 'setHardFilters', { enabled: true });
  await endSubscription('elapsed period');
  await server.purchaseProduct(member);
  expect(await server.readUser(member)).toMatchObject({ prefs: { hard: false, distanceKm: 50 } });
});
