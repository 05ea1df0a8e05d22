import { snapPosition } from '@daylit/domain/geo/position';
import { GENDERS } from '@daylit/domain/model/user';
import { Refusal } from '@daylit/domain/refusal';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@daylit/domain/time';
import { readQuery } from '@daylit/functions/core/documents';
import { rebuildIndex } from '@daylit/functions/discovery/rebuildIndex';
import { syncMemberIndex } from '@daylit/functions/discovery/syncMemberIndex';
import { range, uniq } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';
import { createSeededRandom } from '../../../bench/support/seededRandom';
import { createTestServer } from '../../support/createTestServer';
import { rankByBruteForce } from '../../support/deckOracle';
import { readIndexContents } from '../../support/readIndexContents';
import { blockMember, readDeckIds, sendSwipe, updateMember } from './discoveryHelpers';

const INITIAL_MEMBER_COUNT = 36;
const ROUND_COUNT = 4;
const ACTIONS_PER_ROUND = 30;
const VIEWER_COUNT = 6;
const BADGE_IDS = ['outdoorsy', 'bookworm', 'homeCook', 'playful', 'calm'];
const SOURCE_NAMES = [
  'users',
  'freshPhotos',
  'earnedBadges',
  'entitlements',
  'boosts',
  'swipes',
  'blocks',
];

function createSimulation({ seed, lat, lng, lngSpread }) {
  const server = createTestServer();
  server.clock.setTime(Date.parse('2027-01-08T12:00:00Z'));
  const { drawFraction, drawInteger, drawItem } = createSeededRandom(seed);
  const members = [];

  const drawOffset = () => (drawFraction() - 0.5) * 2 * drawFraction();
  const drawSubset = (items, drawCount) => uniq(range(drawCount).map(() => drawItem(items)));
  const drawViewer = () => members[drawInteger(0, VIEWER_COUNT - 1)];
  const drawPosition = () =>
    snapPosition(lat + drawOffset() * 2, ((lng + drawOffset() * lngSpread + 540) % 360) - 180);
  const drawPrefs = () => ({
    ageMin: drawInteger(18, 30),
    ageMax: drawInteger(30, 50),
    distanceKm: drawItem([5, 50, 120, 400]),
    badgeIds: drawSubset(BADGE_IDS, drawInteger(0, 2)),
  });
  const drawProfile = () => ({
    gender: drawItem(GENDERS),
    seeking: drawSubset(GENDERS, 6),
    identityBadgeIds: drawSubset(BADGE_IDS, 3),
  });

  function addMember() {
    const id = `member${members.length}`;
    const photoAgesInDays = [members.length < VIEWER_COUNT ? 0 : drawItem([0, 0, 0, 3, 20, 88])];
    members.push({ id });
    const age = drawInteger(18, 55);
    return server.createMember({
      id,
      age,
      photoAgesInDays,
      position: drawPosition(),
      prefs: drawPrefs(),
      ...drawProfile(),
    });
  }

  async function writeSourceDocument(collectionName, userId, suffix, data) {
    const id = `${userId}_${suffix}`;
    await server.collections[collectionName].doc(id).set({ id, userId, ...data });
    await syncMemberIndex(server.context, userId);
  }

  async function enablePerk(member, changes) {
    await server.grantPlus(member, {
      expiresAt: server.clock.getTime() + drawItem([1, 30]) * DAY_MS,
    });
    await updateMember(server, member, changes);
  }

  const actions = [
    addMember,
    () => updateMember(server, drawItem(members), { location: drawPosition() }),
    () => updateMember(server, drawItem(members), drawProfile()),
    () => updateMember(server, drawItem(members), { lastActiveAt: server.clock.getTime() }),
    () =>
      updateMember(server, drawItem(members.slice(VIEWER_COUNT)), {
        status: drawItem(['active', 'suspended']),
      }),
    () => enablePerk(drawItem(members), { incognito: drawItem([true, false]) }),
    () =>
      enablePerk(drawItem(members), {
        travelLocation: drawItem([drawPosition(), snapPosition(0, 60)]),
      }),
    () => enablePerk(drawViewer(), { prefs: { ...drawPrefs(), hard: drawFraction() < 0.3 } }),
    () => sendSwipe(server, drawViewer(), drawItem(members), drawItem(['pass', 'like'])),
    () => sendSwipe(server, drawItem(members), drawViewer(), 'like'),
    () => sendSwipe(server, drawItem(members), drawViewer(), 'super'),
    () => server.call(drawViewer(), 'rewindSwipe'),
    () => blockMember(server, drawViewer(), drawItem(members.slice(VIEWER_COUNT))),
    () => blockMember(server, drawItem(members.slice(VIEWER_COUNT)), drawViewer()),
    () => server.clock.advanceTime(drawItem([20 * MINUTE_MS, 9 * HOUR_MS, 2 * DAY_MS])),
    () => server.runJob('compactIndexPages'),
    () =>
      writeSourceDocument('earnedBadges', drawItem(members).id, 'active', {
        type: 'active',
        level: drawInteger(1, 3),
        revokedAt: drawItem([null, null, 1]),
      }),
    () => {
      const startsAt = server.clock.getTime();
      return writeSourceDocument('boosts', drawItem(members).id, startsAt, {
        startsAt,
        endsAt: startsAt + 30 * MINUTE_MS,
      });
    },
  ];

  async function runRandomAction() {
    try {
      await drawItem(actions)();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }

  async function readDeckPairs() {
    const documents = await Promise.all(
      SOURCE_NAMES.map((name) => readQuery(server.collections[name])),
    );
    const source = Object.fromEntries(SOURCE_NAMES.map((name, index) => [name, documents[index]]));
    const viewers = members
      .slice(0, VIEWER_COUNT)
      .map(({ id }) => source.users.find((user) => user.id === id));
    return Promise.all(
      viewers.map(async (viewer) => ({
        actual: await readDeckIds(server, viewer),
        expected: rankByBruteForce(source, viewer, server.clock.getTime()).slice(0, 20),
      })),
    );
  }

  return { server, addMember, runRandomAction, readDeckPairs };
}

describe.each([
  { region: 'on the corner of four cells', seed: 1, lat: 39.375, lng: -8.4375, lngSpread: 2.5 },
  { region: 'across the 180th meridian', seed: 2, lat: -17, lng: 180, lngSpread: 2 },
  { region: 'in the far north', seed: 3, lat: 82, lng: 15, lngSpread: 14 },
])('after random changes to a city $region', (city) => {
  const deckPairs = [];
  let simulation;

  beforeAll(async () => {
    simulation = createSimulation(city);
    await Promise.all(range(INITIAL_MEMBER_COUNT).map(simulation.addMember));
    for (let round = 0; round < ROUND_COUNT; round++) {
      for (let count = 0; count < ACTIONS_PER_ROUND; count++) await simulation.runRandomAction();
      deckPairs.push(...(await simulation.readDeckPairs()));
    }
  });

  test('every deck equals the brute-force top 20', () => {
    expect(deckPairs.map(({ actual }) => actual)).toEqual(
      deckPairs.map(({ expected }) => expected),
    );
    expect(deckPairs.some(({ expected }) => expected.length === 20)).toBe(true);
  });

  test('the index equals a rebuild', async () => {
    const { context } = simulation.server;
    const contents = await readIndexContents(context);
    await rebuildIndex(context);
    expect(await readIndexContents(context)).toEqual(contents);
  });
});
