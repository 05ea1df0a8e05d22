import { DAY_MS, MINUTE_MS } from '@daylit/domain/time';
import { findCity } from '@daylit/functions/accounts/cities';
import { describe, expect, it } from 'vitest';
import { TOKYO } from '../../../dev/seed/cities';
import { SUGGESTED_CITIES } from '../../../src/screens/travel/suggestedCities';
import { expectRefusal } from '../../support/expectRefusal';
import { createBillingServer, PERIOD_MS, TOKYO_CITY_ID } from './billingFixtures';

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

  it('hides the member before the call returns', async () => {
    const { server, neighbor } = await createIncognitoMember();
    expect(await server.readDeckIds(neighbor)).toEqual([]);
  });

  it('shows the member to someone whom they have liked', async () => {
    const { server, member, neighbor } = await createIncognitoMember();
    await server.call(member, 'sendSwipe', { toId: neighbor.id, kind: 'like' });
    expect(await server.readDeckIds(neighbor)).toEqual([member.id]);
  });

  it.each(ENDINGS)('keeps the member hidden after the %s', async (ending) => {
    const { server, member, neighbor, endSubscription } = await createIncognitoMember();
    await endSubscription(ending);
    expect(await server.readDeckIds(neighbor)).toEqual([]);
    await expectRefusal(
      server.call(neighbor, 'getProfile', { userId: member.id }),
      'memberUnavailable',
    );
  });

  it('refuses swipes after a lapse', async () => {
    const { server, member, neighbor, endSubscription } = await createIncognitoMember();
    await endSubscription('expiry');
    await expectRefusal(
      server.call(member, 'sendSwipe', { toId: neighbor.id, kind: 'like' }),
      'incognitoLapsed',
    );
  });

  it('shows a lapsed member who switches it off', async () => {
    const { server, member, neighbor, endSubscription } = await createIncognitoMember();
    await endSubscription('expiry');
    await server.call(member, 'setIncognito', { enabled: false });
    expect(await server.readDeckIds(neighbor)).toEqual([member.id]);
  });
});

describe('travel', () => {
  async function createTraveler() {
    const fixture = await createSubscriber();
    const resident = await fixture.server.createMember({ position: TOKYO });
    await fixture.server.call(fixture.member, 'startTravel', { cityId: TOKYO_CITY_ID });
    return { ...fixture, resident };
  }

  it('marks the traveler as visiting at the destination', async () => {
    const { server, member, resident } = await createTraveler();
    const { cards } = await server.call(resident, 'getDeck');
    expect(cards).toMatchObject([{ id: member.id, isVisiting: true }]);
  });

  it('hides the traveler at home until they return', async () => {
    const { server, member, neighbor } = await createTraveler();
    expect(await server.readDeckIds(neighbor)).toEqual([]);
    await server.call(member, 'endTravel');
    expect(await server.readDeckIds(neighbor)).toEqual([member.id]);
  });

  it.each(ENDINGS)('returns the traveler home after the %s', async (ending) => {
    const { server, member, neighbor, resident, endSubscription } = await createTraveler();
    await endSubscription(ending);
    expect(await server.readDeckIds(neighbor)).toEqual([member.id]);
    expect(await server.readDeckIds(resident)).toEqual([]);
  });

  it.each(ENDINGS)('does not resume at a new subscription after the %s', async (ending) => {
    const { server, member, neighbor, resident, endSubscription } = await createTraveler();
    await endSubscription(ending);
    await server.purchaseProduct(member);
    expect(await server.readDeckIds(member)).toEqual([neighbor.id]);
    expect(await server.readDeckIds(resident)).toEqual([]);
  });

  it.each([
    { timing: 'a day early', delayMs: -DAY_MS, isVisiting: true },
    { timing: 'five minutes late', delayMs: 5 * MINUTE_MS, isVisiting: true },
    { timing: 'a week late', delayMs: 7 * DAY_MS, isVisiting: false },
  ])('has isVisiting $isVisiting after a renewal $timing', async ({ delayMs, isVisiting }) => {
    const { server, member, resident, payment } = await createTraveler();
    server.clock.advanceTime(PERIOD_MS + delayMs);
    await server.sendFollowUp(payment, 'renewal');
    server.clock.advanceTime(2 * DAY_MS);
    expect(await server.readDeckIds(resident)).toEqual(isVisiting ? [member.id] : []);
  });

  it.each(SUGGESTED_CITIES)('knows the suggested city $name by its id', async ({ id, name }) => {
    expect(await findCity(id)).toMatchObject({ name });
  });

  it('refuses an unknown city', async () => {
    const { server, member } = await createSubscriber();
    await expectRefusal(server.call(member, 'startTravel', { cityId: 1 }), 'cityNotFound');
  });
});

it('does not resume hard filters at a new subscription', async () => {
  const { server, member, endSubscription } = await createSubscriber();
  await server.call(member, 'setHardFilters', { enabled: true });
  await endSubscription('elapsed period');
  await server.purchaseProduct(member);
  expect(await server.readUser(member)).toMatchObject({ prefs: { hard: false, distanceKm: 50 } });
});
