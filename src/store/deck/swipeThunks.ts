import { isSubscribed } from '@daylit/domain/billing/entitlement';
import type { MemberCard } from '@daylit/domain/contract/cards';
import type { SwipeKind } from '@daylit/domain/model/matching';
import { isPhotoLive } from '@daylit/domain/photos/photoLife';
import type { RefusalData } from '@daylit/domain/refusal';
import { getServerTime } from '../slices/clockSlice';
import { cardSwiped, latestSwipeRewound } from '../slices/deckSlice';
import { outboxItemCanceled, outboxItemQueued } from '../slices/outboxSlice';
import type { AppThunk, RootState } from '../storeTypes';
import { selectIsAwaitingRewind, selectRemainingSwipeCount } from './deckSelectors';

/** Returns the refusal that the server would give, or null once the swipe is in the outbox. */
export function queueSwipe(card: MemberCard, kind: SwipeKind): AppThunk<RefusalData | null> {
  return (dispatch, getState) => {
    const state = getState();
    // A fling and a button press can both arrive for one card.
    if (state.deck.hiddenIds.includes(card.id)) return null;
    const now = getServerTime(state);
    const refusal = predictSwipeRefusal(state, kind, now);
    if (refusal) return refusal;

    const queued = outboxItemQueued({ type: 'sendSwipe', input: { toId: card.id, kind } });
    const hasPendingCharge = selectRemainingSwipeCount(state, kind, now) !== Infinity;
    // Queued first, so that a refill which this swipe starts excludes the member.
    dispatch(queued);
    dispatch(cardSwiped({ operationId: queued.payload.id, card, kind, hasPendingCharge }));
    return null;
  };
}

function predictSwipeRefusal(state: RootState, kind: SwipeKind, now: number): RefusalData | null {
  const { user, entitlement, freshPhotos } = state.account;
  if (freshPhotos?.every((photo) => !isPhotoLive(photo, now))) return { code: 'noLivePhoto' };
  if (user?.incognito && entitlement !== undefined && !isSubscribed(entitlement, now)) {
    return { code: 'incognitoLapsed' };
  }
  if (selectRemainingSwipeCount(state, kind, now) !== 0) return null;
  return kind === 'super' ? { code: 'noCredit', powerUp: 'superLikes' } : { code: 'noLikesLeft' };
}

/** Returns the refusal that the server would give, or null once the rewind is under way. */
export function queueRewind(): AppThunk<RefusalData | null> {
  return (dispatch, getState) => {
    const state = getState();
    const swipe = state.deck.recentSwipes.at(-1);
    if (!swipe) {
      if (!state.connection.isOnline) return { code: 'unreachable' };
      if (selectIsAwaitingRewind(state)) return null;
      dispatch(outboxItemQueued({ type: 'rewindSwipe', input: { toId: null } }));
      return null;
    }
    if (swipe.status === 'matched') return { code: 'rewindAfterMatch' };
    if (swipe.kind === 'super') return { code: 'rewindAfterSuperLike' };

    // Only the first outbox item can have reached the server; a later one needs no undoing there.
    const isUnsent = state.outbox.items.findIndex((item) => item.id === swipe.operationId) > 0;
    if (!isUnsent) {
      dispatch(outboxItemQueued({ type: 'rewindSwipe', input: { toId: swipe.card.id } }));
    }
    dispatch(outboxItemCanceled({ id: swipe.operationId }));
    dispatch(latestSwipeRewound());
    return swipe.isMemberRemoved ? { code: 'memberUnavailable' } : null;
  };
}
