import { DAILY_ALLOWANCES } from '@daylit/domain/limits/discovery';
import { PERKS, type Perk } from '@daylit/domain/model/billing';
import type { RefusalCode } from '@daylit/domain/contract/refusalMessages';
import { HOUR_MS } from '@daylit/domain/time';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createRulesEnvironment } from '../../support/createRulesEnvironment';
import { expectRefusal } from '../../support/expectRefusal';
import { CITY_IDS } from '../accounts/cityIds';
import { createBillingServer, PERIOD_MS } from './billingFixtures';

type Member = { id: string };

const OTHER_MEMBER = { id: 'noor', name: 'Noor' };

const server = createBillingServer();
const environment = await createRulesEnvironment(server.projectId);
const now = server.clock.getTime();
afterAll(() => environment.cleanup());

const MEMBERSHIPS = [
  { state: 'free', hasPerks: false, applyEvents: async () => {} },
  { state: 'subscribed', hasPerks: true, applyEvents: server.purchaseProduct },
  {
    state: 'cancelled but paid-up',
    hasPerks: true,
    applyEvents: async (member: Member) =>
      server.sendFollowUp(await server.purchaseProduct(member), 'cancellation'),
  },
  {
    state: 'lapsed',
    hasPerks: false,
    applyEvents: (member: Member) =>
      server.sendWebhook({
        ...server.createPayment(member),
        occurredAt: now - PERIOD_MS,
        expiresAt: now,
      }),
  },
  {
    state: 'refunded',
    hasPerks: false,
    applyEvents: async (member: Member) =>
      server.sendFollowUp(await server.purchaseProduct(member), 'refund'),
  },
];

interface PerkCase {
  /** Uses the perk through the API and returns its observable effect. */
  callApi: (member: Member) => Promise<unknown>;
  expectedEffect: object;
  refusalCode: RefusalCode;
  /** The document writes that would give the perk without the server. */
  listWrites: (userId: string) => [path: string, data: object][];
}

const PERK_CASES: Record<Perk, PerkCase> = {
  likedYou: {
    async callApi(member) {
      await server.call(OTHER_MEMBER, 'sendSwipe', { toId: member.id, kind: 'like' });
      return server.call(member, 'listLikedYou');
    },
    expectedEffect: { cards: [{ name: 'Noor' }] },
    refusalCode: 'subscriptionRequired',
    listWrites: (userId) => [
      [`entitlements/${userId}`, { userId, subscribed: true, expiresAt: now + 9 * PERIOD_MS }],
      [`purchaseLedger/${userId}`, { userId, benefit: 'plus', events: [], creditedAt: null }],
    ],
  },
  unlimitedLikes: {
    async callApi(member) {
      await server.collections.balances
        .doc(member.id)
        .update({ likesToday: DAILY_ALLOWANCES.likes, likesResetAt: now + HOUR_MS });
      await server.call(member, 'sendSwipe', { toId: OTHER_MEMBER.id, kind: 'like' });
      return server.readDocument(`swipes/${member.id}_${OTHER_MEMBER.id}`);
    },
    expectedEffect: { kind: 'like' },
    refusalCode: 'noLikesLeft',
    listWrites: (userId) => [
      [`balances/${userId}`, { likesToday: -100 }],
      [`swipes/${userId}_sam`, { fromId: userId, toId: 'sam', kind: 'like', rewound: false }],
    ],
  },
  rewind: {
    async callApi(member) {
      await server.call(member, 'sendSwipe', { toId: OTHER_MEMBER.id, kind: 'pass' });
      return server.call(member, 'rewindSwipe');
    },
    expectedEffect: { card: { name: 'Noor' } },
    refusalCode: 'subscriptionRequired',
    listWrites: (userId) => [[`swipes/${userId}_${OTHER_MEMBER.id}`, { rewound: true }]],
  },
  weeklyBoost: {
    callApi: (member) => server.call(member, 'startBoost'),
    expectedEffect: { endsAt: now + HOUR_MS / 2 },
    refusalCode: 'noCredit',
    listWrites: (userId) => [
      [`boosts/${userId}_1`, { userId, startsAt: now, endsAt: now + HOUR_MS }],
      [`entitlements/${userId}`, { lastWeeklyBoostAt: 0 }],
      [`balances/${userId}`, { boosts: 1 }],
    ],
  },
  hardFilters: {
    async callApi(member) {
      await server.call(member, 'setHardFilters', { enabled: true });
      return server.readUser(member);
    },
    expectedEffect: { prefs: { hard: true } },
    refusalCode: 'subscriptionRequired',
    listWrites: (userId) => [[`users/${userId}`, { prefs: { hard: true } }]],
  },
  incognito: {
    async callApi(member) {
      await server.call(member, 'setIncognito', { enabled: true });
      return server.readUser(member);
    },
    expectedEffect: { incognito: true },
    refusalCode: 'subscriptionRequired',
    listWrites: (userId) => [[`users/${userId}`, { incognito: true }]],
  },
  travel: {
    async callApi(member) {
      await server.call(member, 'startTravel', { cityId: CITY_IDS.tokyo });
      return server.readUser(member);
    },
    expectedEffect: { travelCityName: 'Tokyo' },
    refusalCode: 'subscriptionRequired',
    listWrites: (userId) =>
      ['travelLocation', 'location'].map((field) => [
        `users/${userId}`,
        { [field]: { lat: 35.69, lng: 139.69, geohash: 'xn774c' } },
      ]),
  },
};

beforeAll(() => server.createMember(OTHER_MEMBER));

describe.each(MEMBERSHIPS)('a $state member', ({ hasPerks, applyEvents }) => {
  async function createMember() {
    const member = await server.createMember();
    await applyEvents(member);
    return member;
  }

  test.each(PERKS)(`${hasPerks ? 'gets' : 'is refused'} %s through the API`, async (perk) => {
    const { callApi, expectedEffect, refusalCode } = PERK_CASES[perk];
    const member = await createMember();
    if (hasPerks) expect(await callApi(member)).toMatchObject(expectedEffect);
    else await expectRefusal(callApi(member), refusalCode);
  });

  describe('who has passed on someone', () => {
    let member: Member;
    const writeDocument = (path: string, data: object) =>
      environment.authenticatedContext(member.id).firestore().doc(path).set(data, { merge: true });

    beforeAll(async () => {
      member = await createMember();
      await server.call(member, 'sendSwipe', { toId: OTHER_MEMBER.id, kind: 'pass' });
    });

    test.each(PERKS)('cannot get %s by a direct write', async (perk) => {
      for (const [path, data] of PERK_CASES[perk].listWrites(member.id)) {
        await assertFails(writeDocument(path, data));
      }
    });

    test('can write a free field directly', () =>
      assertSucceeds(writeDocument(`users/${member.id}`, { prefs: { distanceKm: 20 } })));

    test.each(['setHardFilters', 'setIncognito', 'endTravel'] as const)(
      'can switch off with %s',
      (operation) =>
        expect(server.call(member, operation, { enabled: false })).resolves.toEqual({}),
    );
  });
});
