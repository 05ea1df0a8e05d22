import type { ReceivedLike } from '@daylit/domain/discovery/ranking';
import type { StoredCard } from '@daylit/domain/discovery/storedCard';
import { canSeeMember } from '@daylit/domain/discovery/visibility';
import { DISCOVERY_LIMITS } from '@daylit/domain/limits/discovery';
import { requireSubscription } from '../billing/subscriptionCheck';
import type { MemberContext } from '../core/context';
import type { ParsedInput } from '../core/handlerTypes';
import { readLikerCards } from './likeEviction';
import { createMemberCard } from './memberCards';
import { readViewer, readViewerState } from './viewerState';

/** Bounds the round trips when many likers in a row are hidden. */
const MIN_READ_BATCH_SIZE = 5;

interface PendingLike extends ReceivedLike {
  likerId: string;
}

export async function countLikedYou(context: MemberContext) {
  const maxCount = DISCOVERY_LIMITS.maxLikedYouCount;
  const likers = await readVisibleLikers(context, null, maxCount + 1);
  return { count: Math.min(likers.length, maxCount), hasMore: likers.length > maxCount };
}

export async function listLikedYou(context: MemberContext, input: ParsedInput<'listLikedYou'>) {
  await requireSubscription(context);
  const pageSize = DISCOVERY_LIMITS.likedYouPageSize;
  const [viewer, likers] = await Promise.all([
    readViewer(context),
    readVisibleLikers(context, input.cursor, pageSize + 1),
  ]);
  const page = likers.slice(0, pageSize);
  const cards = page.map(({ card, like }) => createMemberCard(context, viewer, card, like.isSuper));
  return {
    cards: await Promise.all(cards),
    nextCursor: likers.length > pageSize ? (page.at(-1)?.like ?? null) : null,
  };
}

/** Unanswered, visible likers after `cursor`: at least `minCount` of them, if that many exist. */
async function readVisibleLikers(
  context: MemberContext,
  cursor: PendingLike | null,
  minCount: number,
) {
  const { receivedLikes, swipedIds, blockedIds } = (await readViewerState(context)).history;
  const queue = [...receivedLikes]
    .map(([likerId, like]) => ({ likerId, ...like }))
    .filter(({ likerId }) => !swipedIds.has(likerId) && !blockedIds.has(likerId))
    .filter((like) => !cursor || compareLikes(cursor, like) < 0)
    .sort(compareLikes);

  const likers: { like: PendingLike; card: StoredCard }[] = [];
  while (likers.length < minCount && queue.length > 0) {
    const likes = queue.splice(0, Math.max(MIN_READ_BATCH_SIZE, minCount - likers.length));
    const cardsById = await readLikerCards(
      context,
      likes.map((like) => like.likerId),
    );
    for (const like of likes) {
      const card = cardsById.get(like.likerId);
      const relationship = { isBlocked: false, likesViewer: true, matchState: null };
      if (card && canSeeMember(card, relationship, context.now)) likers.push({ like, card });
    }
  }
  return likers;
}

/** Super likes first, then newest first. */
function compareLikes(first: PendingLike, second: PendingLike): number {
  return (
    Number(second.isSuper) - Number(first.isSuper) ||
    second.likedAt - first.likedAt ||
    first.likerId.localeCompare(second.likerId)
  );
}
