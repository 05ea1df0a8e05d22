import { getEntryUserId } from '@daylit/domain/discovery/indexEntry';
import {
  getPartitionIdOfPage,
  listPageEntries,
  type IndexPage,
} from '@daylit/domain/discovery/indexPage';
import { isActiveLike } from '@daylit/domain/model/matching';
import { sortBy } from 'es-toolkit';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { iteratePages, readQuery } from '../core/documents';
import { commitOptimistically } from '../core/optimisticCommit';
import { compactPage, getIndexPages, getIndexPartitions } from './indexPages';
import { readLikerPages, replaceLikerPages } from './likerLists';
import { readStoredCards } from './memberCards';
import { getSeenListRef, replaceSeenList } from './seenLists';
import { repairMemberIndex } from './syncMemberIndex';

const CONCURRENT_MEMBER_COUNT = 10;
/** Bounds memory: a full page is about 200 kB. */
const PAGES_PER_READ = 20;

/** Derives every card, page, seen list and liker list again. Safe while the app is in use. */
export async function rebuildIndex(context: ServerContext): Promise<{ memberCount: number }> {
  let memberCount = 0;
  for await (const users of iteratePages(context.collections.users, CONCURRENT_MEMBER_COUNT)) {
    await Promise.all(
      users.flatMap(({ id }) => [repairMemberIndex(context, id), rebuildMemberLists(context, id)]),
    );
    memberCount += users.length;
  }
  for await (const pages of iteratePages(getIndexPages(context), PAGES_PER_READ)) {
    for (const page of pages) await rebuildPage(context, page);
  }
  return { memberCount };
}

export function rebuildMemberLists(context: ServerContext, userId: string): Promise<void> {
  const { swipes, blocks } = context.collections;
  return commitOptimistically(context, async (batch) => {
    // Read before the sources, so that a simultaneous swipe or block fails the precondition.
    const [seenList, likerPages] = await Promise.all([
      getSeenListRef(context, userId).get(),
      readLikerPages(context, userId),
    ]);
    const [sentSwipes, receivedSwipes, sentBlocks, receivedBlocks] = await Promise.all([
      readQuery(swipes.where('fromId', '==', userId).where('rewound', '==', false)),
      readQuery(swipes.where('toId', '==', userId)),
      readQuery(blocks.where('blockerId', '==', userId)),
      readQuery(blocks.where('blockedId', '==', userId)),
    ]);
    replaceSeenList(context, batch, seenList, {
      swipedIds: sortBy(sentSwipes, ['createdAt']).map((swipe) => swipe.toId),
      blockedIds: sentBlocks.filter((block) => !block.deleteAt).map((block) => block.blockedId),
      blockedByIds: receivedBlocks.map((block) => block.blockerId),
    });
    const likes = receivedSwipes.filter((swipe) => isActiveLike(swipe) && !swipe.evicted);
    replaceLikerPages(context, batch, userId, likerPages, likes);
  });
}

/** Removes entries that no card accounts for, and recounts the page. */
async function rebuildPage(context: ServerContext, page: QueryDocumentSnapshot<IndexPage>) {
  const userIds = listPageEntries(page.data()).map(getEntryUserId);
  const cardsById = await readStoredCards(context, userIds);
  const orphanedIds = userIds.filter((userId) => !cardsById.get(userId)?.pageIds.includes(page.id));
  for (const userId of orphanedIds) await repairMemberIndex(context, userId, [page.id]);

  await compactPage(context, page.id);
  const memberCountByPageId = { [page.id]: userIds.length - orphanedIds.length };
  await getIndexPartitions(context)
    .doc(getPartitionIdOfPage(page.id))
    .set({ memberCountByPageId }, { merge: true });
}
