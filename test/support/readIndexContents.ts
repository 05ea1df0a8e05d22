import { listPageEntries } from '@daylit/domain/discovery/indexPage';
import type { ServerContext } from '@daylit/functions/core/context';
import { readQuery } from '@daylit/functions/core/documents';
import { getIndexPages } from '@daylit/functions/discovery/indexPages';
import { parseReceivedLikes, readLikerPages } from '@daylit/functions/discovery/likerLists';
import {
  getBlockedIds,
  getSeenListRef,
  readSwipedIds,
} from '@daylit/functions/discovery/seenLists';
import { omit } from 'es-toolkit';

/** The meaning of all derived Discover data, independent of how it is split into documents. */
export async function readIndexContents(context: ServerContext) {
  const cards = await readQuery(context.collections.cards);
  const pages = await readQuery(getIndexPages(context));
  const lists = cards.map(async ({ candidate: { id } }) => {
    const seenList = await getSeenListRef(context, id).get();
    return {
      id,
      swipedIds: (await readSwipedIds(context, seenList)).sort(),
      blockedIds: getBlockedIds(seenList),
      receivedLikes: parseReceivedLikes(await readLikerPages(context, id)),
    };
  });
  return {
    cards: cards.map((card) => omit(card, ['pageIds', 'revision'])),
    entries: pages
      .flatMap((page) => listPageEntries(page).map((entry) => `${page.partitionId}:${entry}`))
      .sort(),
    lists: await Promise.all(lists),
  };
}
