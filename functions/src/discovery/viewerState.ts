import { hasLivePhoto } from '@daylit/domain/discovery/candidate';
import type { ViewerHistory } from '@daylit/domain/discovery/ranking';
import type { StoredCard } from '@daylit/domain/discovery/storedCard';
import { createViewer, type Viewer } from '@daylit/domain/discovery/viewer';
import { Refusal } from '@daylit/domain/refusal';
import { hasSubscription } from '../billing/subscriptionCheck';
import type { MemberContext } from '../core/context';
import { readDocuments } from '../core/documents';
import { getLikerPageRef, parseReceivedLikes, readLikerPages } from './likerLists';
import { getBlockedIds, getSeenListRef, readSwipedIds } from './seenLists';

export async function readViewer(context: MemberContext): Promise<Viewer> {
  const { user } = context;
  const usesPaidSwitch = user.prefs.hard || user.travelLocation !== null;
  return createViewer(user, usesPaidSwitch && (await hasSubscription(context)));
}

/** `excludedIds` are treated as already swiped. */
export async function readViewerState(
  context: MemberContext,
  excludedIds: readonly string[] = [],
): Promise<{ ownCard: StoredCard | undefined; history: ViewerHistory }> {
  const [ownCard, seenList, firstLikerPage] = await readDocuments(context, [
    context.collections.cards.doc(context.userId),
    getSeenListRef(context, context.userId),
    getLikerPageRef(context, context.userId, 0),
  ]);
  const [swipedIds, likerPages] = await Promise.all([
    readSwipedIds(context, seenList),
    readLikerPages(context, context.userId, firstLikerPage),
  ]);
  const history = {
    swipedIds: new Set(swipedIds.concat(excludedIds)),
    blockedIds: getBlockedIds(seenList),
    receivedLikes: parseReceivedLikes(likerPages),
  };
  return { ownCard: ownCard.data(), history };
}

export function assertLivePhoto(
  card: StoredCard | undefined,
  now: number,
): asserts card is StoredCard {
  if (!card || !hasLivePhoto(card.candidate, now)) throw new Refusal('noLivePhoto');
}
