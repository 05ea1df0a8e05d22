import { DAY_MS } from '@daylit/domain/time';
import { beforeEach, expect, test } from 'vitest';
import { createTestServer } from '../../support/createTestServer';
import { expectRefusal } from '../../support/expectRefusal';
import {
  blockMember,
  createMembers,
  readDeckIds,
  sendSwipe,
  updateMember,
} from './discoveryHelpers';

const CARD_FIELDS = [
  'age',
  'badgeIds',
  'bio',
  'distanceKm',
  'earnedLevels',
  'gender',
  'id',
  'isVisiting',
  'name',
  'photos',
  'superLikedYou',
];

let server, viewer, member;

beforeEach(async () => {
  server = createTestServer();
  viewer = await server.createMember();
  member = await server.createMember({ photoAgesInDays: [89] });
});

test('every operation that returns a card returns only its public fields', async () => {
  await server.grantPlus(viewer);
  await sendSwipe(server, member, viewer, 'like');
  const cards = [
    (await server.call(viewer, 'getDeck')).cards[0],
    (await server.call(viewer, 'listLikedYou')).cards[0],
    (await server.call(viewer, 'getProfile', { userId: member.id })).card,
    (await sendSwipe(server, viewer, member, 'pass').then(() => server.call(viewer, 'rewindSwipe')))
      .card,
  ];

  for (const card of cards) expect(Object.keys(card).sort()).toEqual(CARD_FIELDS);
  expect(JSON.stringify(cards)).not.toMatch(
    /"(lat|lng|\w*geohash|birthDate|seeking|prefs|email|lastActiveAt)"/i,
  );
});

test('two positions in one cell are indistinguishable from any direction', async () => {
  const first = await server.createMember({ position: { lat: 38.7218, lng: -9.1405 } });
  const second = await server.createMember({ position: { lat: 38.7265, lng: -9.1299 } });

  for (const position of [
    { lat: 38.7, lng: -9.17 },
    { lat: 38.76, lng: -9.1 },
    { lat: 38.72, lng: -9.11 },
  ]) {
    const [observer] = await createMembers(server, 1, { position });
    const { cards } = await server.call(observer, 'getDeck');
    const pair = cards.filter((card) => card.id === first.id || card.id === second.id);
    expect(pair.map((card) => card.id)).toEqual([first.id, second.id].sort());
    expect(pair[0].distanceKm).toBe(pair[1].distanceKm);
  }
});

test.each([
  ['is suspended', () => updateMember(server, member, { status: 'suspended' })],
  ['is banned', () => updateMember(server, member, { status: 'banned' })],
  ['is deleted', () => updateMember(server, member, { status: 'deleted' })],
  ['is incognito', () => updateMember(server, member, { incognito: true })],
  ['has no live photo', () => server.clock.advanceTime(DAY_MS)],
  ['blocked the viewer', () => blockMember(server, member, viewer)],
  ['was blocked by the viewer', () => blockMember(server, viewer, member)],
  [
    'unmatched the viewer',
    () =>
      server
        .createMatch(viewer, member)
        .then(() => server.call(member, 'unmatchMember', { userId: viewer.id })),
  ],
])('a member who %s looks like one who never existed', async (_case, hideMember) => {
  await hideMember();

  const expectedRefusal = await expectRefusal(
    server.call(viewer, 'getProfile', { userId: 'nobody' }),
    'memberUnavailable',
  );
  await expect(server.call(viewer, 'getProfile', { userId: member.id })).rejects.toHaveProperty(
    'data',
    expectedRefusal,
  );
  await expect(sendSwipe(server, viewer, member, 'like')).rejects.toHaveProperty(
    'data',
    expectedRefusal,
  );
  expect(await readDeckIds(server, viewer)).toEqual([]);
});

test('an ordinary like changes nothing that a free member can read about the liker', async () => {
  // Ranked first only by id, so any advantage for the liker would change the order.
  await server.createMember({ id: '0', photoAgesInDays: [89] });
  const readReplies = () =>
    Promise.all([
      server.call(viewer, 'getDeck'),
      server.call(viewer, 'getProfile', { userId: member.id }),
    ]);
  const expectedReplies = await readReplies();

  await sendSwipe(server, member, viewer, 'like');

  expect(await readReplies()).toEqual(expectedReplies);
});

test('a match stays visible after their last photo has expired', async () => {
  const matchId = await server.createMatch(viewer, member);
  server.clock.advanceTime(DAY_MS);

  expect(await server.call(viewer, 'getProfile', { userId: member.id })).toMatchObject({
    matchId,
    card: { photos: [] },
  });
});

test('a card omits badge ids that are not in the catalog', async () => {
  await updateMember(server, member, { identityBadgeIds: ['bookworm', 'invented'] });

  const { cards } = await server.call(viewer, 'getDeck');

  expect(cards[0].badgeIds).toEqual(['bookworm']);
});
