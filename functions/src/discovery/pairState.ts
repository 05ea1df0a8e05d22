import type { StoredCard } from '@daylit/domain/discovery/storedCard';
import { canSeeMember } from '@daylit/domain/discovery/visibility';
import { getDirectedPairId, getMatchId, isActiveLike } from '@daylit/domain/model/matching';
import { Refusal } from '@daylit/domain/refusal';
import type { AccountContext } from '../core/context';
import { readDocuments } from '../core/documents';
import { getBlockedIds, getSeenListRef } from './seenLists';

export type PairState = Awaited<ReturnType<typeof readPairState>>;

/** Everything that stands between the requester and `targetId`, read at one point in time. */
export async function readPairState(context: AccountContext, targetId: string) {
  const { collections, userId } = context;
  const [ownCard, targetCard, seenList, ownSwipe, reverseSwipe, match] = await readDocuments(
    context,
    [
      collections.cards.doc(userId),
      collections.cards.doc(targetId),
      getSeenListRef(context, userId),
      collections.swipes.doc(getDirectedPairId(userId, targetId)),
      collections.swipes.doc(getDirectedPairId(targetId, userId)),
      collections.matches.doc(getMatchId(userId, targetId)),
    ],
  );
  const isBlocked = getBlockedIds(seenList).has(targetId);
  // An ended match is purged after its retention period, but the pair stays unmatched.
  const matchState = match.data()?.state ?? (ownSwipe.data()?.matched ? 'unmatched' : null);
  return { ownCard, targetCard, seenList, ownSwipe, reverseSwipe, match, matchState, isBlocked };
}

export function findVisibleCard(pair: PairState, now: number): StoredCard | undefined {
  const card = pair.targetCard.data();
  const isOwnCard = pair.targetCard.id === pair.ownCard.id;
  if (!card || isOwnCard) return card;
  const relationship = {
    isBlocked: pair.isBlocked,
    likesViewer: isActiveLike(pair.reverseSwipe.data()),
    matchState: pair.matchState,
  };
  return canSeeMember(card, relationship, now) ? card : undefined;
}

/** Hidden, blocked and non-existent members all get the same refusal. */
export function requireVisibleCard(pair: PairState, now: number): StoredCard {
  const card = findVisibleCard(pair, now);
  if (!card) throw new Refusal('memberUnavailable');
  return card;
}

export function hasSuperLikedViewer(pair: PairState): boolean {
  return pair.reverseSwipe.data()?.kind === 'super';
}
