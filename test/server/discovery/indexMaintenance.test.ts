import { decodeIndexEntry, encodeIndexEntry } from '@daylit/domain/discovery/indexEntry';
import { getPartitionIdOfPage, INDEX_PAGE_CAPACITY } from '@daylit/domain/discovery/indexPage';
import { commitOptimistically } from '@daylit/functions/core/optimisticCommit';
import { getIndexPages, getIndexPartitions } from '@daylit/functions/discovery/indexPages';
import { getLikerPageRef, LIKER_PAGE_CAPACITY } from '@daylit/functions/discovery/likerLists';
import { MAX_UNCOMPACTED_CHANGES } from '@daylit/functions/discovery/nearbyCandidates';
import { rebuildIndex } from '@daylit/functions/discovery/rebuildIndex';
import {
  ARCHIVE_CAPACITY,
  getSeenListRef,
  readSwipedIds,
  RECENT_SWIPE_CAPACITY,
  replaceSeenList,
} from '@daylit/functions/discovery/seenLists';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTestServer } from '../../support/createTestServer';
import { readIndexContents } from '../../support/readIndexContents';
import {
  blockMember,
  createMembers,
  readDeckIds,
  sendSwipe,
  updateMember,
} from './discoveryHelpers';

let server, viewer, member, pageRef;

beforeEach(async () => {
  server = createTestServer();
  [viewer, member] = await createMembers(server, 2);
  pageRef = getIndexPages(server.context).doc(await readPageId(member));
});

async function readPageId({ id }) {
  return (await server.readDocument(`cards/${id}`)).pageIds[0];
}

function createUserIds(count, prefix) {
  return range(count).map((index) => `${prefix}${index}`.padEnd(28, 'x'));
}

describe('with a full page', () => {
  beforeEach(async () => {
    const partitionRef = getIndexPartitions(server.context).doc(getPartitionIdOfPage(pageRef.id));
    await partitionRef.set({ memberCountByPageId: { [pageRef.id]: INDEX_PAGE_CAPACITY } });
  });

  test('a new member is dealt from a second page', async () => {
    const newcomer = await server.createMember();
    expect(await readPageId(newcomer)).not.toBe(pageRef.id);
    expect(await readDeckIds(server, viewer)).toContain(newcomer.id);
  });

  test('a new member reuses the slot of one who left', async () => {
    await updateMember(server, member, { status: 'banned' });
    expect(await readPageId(await server.createMember())).toBe(pageRef.id);
  });
});

describe('a deck', () => {
  let entry, expectedContents;

  beforeEach(async () => {
    entry = (await pageRef.get()).data().changes[member.id];
    expectedContents = await readIndexContents(server.context);
  });

  test.each([
    [
      'without a card',
      () => pageRef.update({ 'changes.absent': entry.replace(member.id, 'absent') }),
    ],
    [
      'with outdated values',
      () =>
        pageRef.update({
          [`changes.${member.id}`]: encodeIndexEntry({
            ...decodeIndexEntry(entry, 'woman'),
            earnedLevelSum: 9,
          }),
        }),
    ],
    [
      'in the wrong page',
      async () =>
        pageRef.parent
          .doc(`${pageRef.id}1`)
          .set({ ...(await pageRef.get()).data(), changes: { [member.id]: entry } }),
    ],
  ])('repairs an entry %s', async (_case, corruptIndex) => {
    await corruptIndex();
    expect(await readIndexContents(server.context)).not.toEqual(expectedContents);

    expect(await readDeckIds(server, viewer)).toEqual([member.id]);
    expect(await readIndexContents(server.context)).toEqual(expectedContents);
  });

  test('compacts a page that has many changes', async () => {
    const removals = createUserIds(MAX_UNCOMPACTED_CHANGES, 'left').map((id) => [id, '']);
    await pageRef.set({ changes: Object.fromEntries(removals) }, { merge: true });

    await readDeckIds(server, viewer);

    expect((await pageRef.get()).data().changes).toEqual({});
    expect(await readIndexContents(server.context)).toEqual(expectedContents);
  });
});

test('a full seen list rolls over to a second archive and keeps its order', async () => {
  const { context } = server;
  const seenListRef = getSeenListRef(context, viewer.id);
  const swipedIds = createUserIds(ARCHIVE_CAPACITY + RECENT_SWIPE_CAPACITY - 1, 'swiped');
  await commitOptimistically(context, async (batch) => {
    const list = {
      swipedIds: swipedIds.slice(0, -RECENT_SWIPE_CAPACITY / 2),
      blockedIds: [],
      blockedByIds: [],
    };
    replaceSeenList(context, batch, await seenListRef.get(), list);
  });
  await seenListRef.update({ recentSwipedIds: swipedIds.slice(-RECENT_SWIPE_CAPACITY) });

  await sendSwipe(server, viewer, member, 'pass');

  const seenList = await seenListRef.get();
  expect(seenList.data().archiveCount).toBe(2);
  expect(await readSwipedIds(context, seenList)).toEqual([...swipedIds, member.id]);
});

test('a rewind reaches a swipe that was archived', async () => {
  await server.grantPlus(viewer);
  const recentSwipedIds = createUserIds(RECENT_SWIPE_CAPACITY - 1, 'swiped');
  await getSeenListRef(server.context, viewer.id).set({ recentSwipedIds });
  await sendSwipe(server, viewer, member, 'pass');
  await sendSwipe(server, viewer, await server.createMember(), 'pass');

  await server.call(viewer, 'rewindSwipe');
  await server.call(viewer, 'rewindSwipe');

  expect(await readDeckIds(server, viewer)).toContain(member.id);
});

test('a like on a full liker list is stored in a second page', async () => {
  await getLikerPageRef(server.context, viewer.id, 0).set({ slotCount: LIKER_PAGE_CAPACITY });

  await sendSwipe(server, member, viewer, 'like');

  expect((await getLikerPageRef(server.context, viewer.id, 1).get()).exists).toBe(true);
  expect((await server.call(viewer, 'countLikedYou')).count).toBe(1);
});

test('a rebuild restores the index from the source collections alone', async () => {
  await sendSwipe(server, member, viewer, 'super');
  await blockMember(server, viewer, await server.createMember());
  const expectedContents = await readIndexContents(server.context);
  for (const name of ['cards', 'indexPages', 'indexPartitions', 'seenLists', 'likerLists']) {
    await server.firestore.recursiveDelete(server.firestore.collection(name));
  }

  await rebuildIndex(server.context);

  expect(await readIndexContents(server.context)).toEqual(expectedContents);
});
