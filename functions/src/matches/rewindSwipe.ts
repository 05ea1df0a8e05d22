import { getDirectedPairId } from '@daylit/domain/model/matching';
import { Refusal } from '@daylit/domain/refusal';
import type { WriteBatch } from 'firebase-admin/firestore';
import { requireSubscription } from '../billing/subscriptionCheck';
import type { MemberContext } from '../core/context';
import { readDocuments, requireData } from '../core/documents';
import type { ParsedInput } from '../core/handlerTypes';
import { commitOnce } from '../core/idempotency';
import { updateIfUnchanged } from '../core/optimisticCommit';
import { removeLikers } from '../discovery/likerLists';
import { createMemberCard } from '../discovery/memberCards';
import { findVisibleCard, hasSuperLikedViewer, readPairState } from '../discovery/pairState';
import { getSeenListRef, readLatestSwipedId, removeSwipedId } from '../discovery/seenLists';
import { readViewer } from '../discovery/viewerState';

export async function rewindSwipe(context: MemberContext, input: ParsedInput<'rewindSwipe'>) {
  const { toId } = await commitOnce(context, (batch) => writeRewind(context, batch, input.toId));

  const [viewer, pair] = await Promise.all([readViewer(context), readPairState(context, toId)]);
  const card = findVisibleCard(pair, context.now);
  return {
    toId,
    card: card ? await createMemberCard(context, viewer, card, hasSuperLikedViewer(pair)) : null,
  };
}

async function writeRewind(context: MemberContext, batch: WriteBatch, expectedToId: string | null) {
  const { collections, userId } = context;
  const [seenList] = await Promise.all([
    getSeenListRef(context, userId).get(),
    requireSubscription(context),
  ]);
  const toId = await readLatestSwipedId(context, seenList);
  if (toId === undefined || (expectedToId !== null && toId !== expectedToId)) {
    throw new Refusal('nothingToRewind');
  }

  const [swipeSnapshot, balanceSnapshot] = await readDocuments(context, [
    collections.swipes.doc(getDirectedPairId(userId, toId)),
    collections.balances.doc(userId),
  ]);
  const swipe = swipeSnapshot.data();
  if (!swipe) throw new Refusal('nothingToRewind');
  if (swipe.matched) throw new Refusal('rewindAfterMatch');
  if (swipe.kind === 'super') throw new Refusal('rewindAfterSuperLike');

  updateIfUnchanged(batch, swipeSnapshot, { rewound: true });
  await removeSwipedId(context, batch, seenList, toId);
  if (swipe.kind === 'like') await removeLikers(context, batch, toId, [userId]);

  const balance = requireData(balanceSnapshot);
  if (swipe.chargedResetAt === balance.likesResetAt) {
    updateIfUnchanged(batch, balanceSnapshot, { likesToday: balance.likesToday - 1 });
  }
  return { toId };
}
