import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import { expect, test } from 'vitest';
import { setMemberStatus } from '../../support/chatFixtures';
import { createChat } from './chatHelpers';

async function getPeers(server, member, matchId: string) {
  return (await server.call(member, 'getMatchPeers', { matchIds: [matchId] })).peers;
}

test('returns only the name, badges and main photo of a match', async () => {
  const { server, sam, maya, matchId } = await createChat();
  expect(await getPeers(server, sam, matchId)).toEqual([
    {
      matchId,
      name: 'Maya',
      badgeIds: ['outdoorsy', 'bookworm'],
      photo: expect.objectContaining({ id: maya.photoIds[0] }),
      isAvailable: true,
    },
  ]);
});

test('returns a match whose photos have all expired', async () => {
  const { server, sam, matchId } = await createChat();
  server.clock.advanceTime(PHOTO_LIMITS.lifetimeMs);
  expect(await getPeers(server, sam, matchId)).toMatchObject([
    { name: 'Maya', photo: null, isAvailable: true },
  ]);
});

test('returns only the name of a suspended match', async () => {
  const { server, sam, maya, matchId } = await createChat();
  await setMemberStatus(server, maya, 'suspended');
  expect(await getPeers(server, sam, matchId)).toEqual([
    { matchId, name: 'Maya', photo: null, badgeIds: [], isAvailable: false },
  ]);
});

test('omits an ended match', async () => {
  const { server, sam, maya, matchId } = await createChat();
  await server.call(maya, 'unmatchMember', { userId: sam.id });
  expect(await getPeers(server, sam, matchId)).toEqual([]);
});

test("omits other members' matches", async () => {
  const { server, matchId } = await createChat();
  expect(await getPeers(server, await server.createMember(), matchId)).toEqual([]);
});
