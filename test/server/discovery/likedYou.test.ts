import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createTestServer } from '../../support/createTestServer';
import { blockMember, createMembers, sendSwipe, updateMember } from './discoveryHelpers';

test('the count covers only visible likers whom the member has not answered', async () => {
  const server = createTestServer();
  const [viewer, ...likers] = await createMembers(server, 6);
  const [answered, blocked, suspended, incognito] = likers;
  await Promise.all(likers.map((liker) => sendSwipe(server, liker, viewer, 'like')));

  await sendSwipe(server, viewer, answered, 'pass');
  await blockMember(server, viewer, blocked);
  await updateMember(server, suspended, { status: 'suspended' });
  await updateMember(server, incognito, { incognito: true });

  expect(await server.call(viewer, 'countLikedYou')).toEqual({ count: 2, hasMore: false });
});

describe('a liker who was hidden when the list was read', () => {
  let server, viewer, liker;

  beforeEach(async () => {
    server = createTestServer();
    [viewer, liker] = await createMembers(server, 2);
    await sendSwipe(server, liker, viewer, 'like');
    await updateMember(server, liker, { status: 'suspended' });
    await server.call(viewer, 'countLikedYou');
  });

  test('is evicted from the liker list', async () => {
    expect((await server.readDocument(`likerLists/${viewer.id}_0`)).likes).toEqual({});
  });

  test('is counted again on returning', async () => {
    await updateMember(server, liker, { status: 'active' });
    expect((await server.call(viewer, 'countLikedYou')).count).toBe(1);
  });
});

describe('with 51 likers', () => {
  let server, viewer, likers;

  beforeAll(async () => {
    server = createTestServer();
    [viewer, ...likers] = await createMembers(server, 52);
    await server.grantPlus(viewer);
    for (const [index, liker] of likers.entries()) {
      server.clock.advanceTime(1);
      await sendSwipe(server, liker, viewer, index === 0 ? 'super' : 'like');
    }
  });

  test('the count stops at 50', async () => {
    expect(await server.call(viewer, 'countLikedYou')).toEqual({ count: 50, hasMore: true });
  });

  test('the pages list super likes first, then the newest likes', async () => {
    const listedIds = [];
    let cursor = null;
    do {
      const page = await server.call(viewer, 'listLikedYou', { cursor });
      listedIds.push(...page.cards.map((card) => card.id));
      cursor = page.nextCursor;
    } while (cursor);

    const [superLikerId, ...likerIds] = likers.map((liker) => liker.id);
    expect(listedIds).toEqual([superLikerId, ...likerIds.reverse()]);
  });
});
