import type { MemberCard } from '@daylit/domain/contract/cards';
import { getPeerId, type Match } from '@daylit/domain/model/matching';
import { useCallback, useEffect, useState } from 'react';
import { watchUnseenMatches } from '../../services/unseenMatches';
import { removeExpiredPhotos } from '../../store/deck/visibleCards';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { matchFound } from '../../store/slices/deckSlice';
import { outboxItemQueued } from '../../store/slices/outboxSlice';
import { useOwnUserId } from '../useAccountSession';
import { useForegroundEffect } from '../useForegroundEffect';
import { useOperationQuery } from '../useOperationQuery';
import { usePorts } from '../usePorts';
import { useServerTime } from '../useServerTime';

export interface UnseenMatch {
  id: string;
  card: MemberCard;
}

/** The oldest match whose Match modal the member has not dismissed, once its card is known. */
export function useUnseenMatch() {
  const dispatch = useAppDispatch();
  const userId = useOwnUserId();
  const now = useServerTime();
  const acknowledgedIds = useAppSelector((state) => state.deck.acknowledgedMatchIds);
  const match = useUnseenMatches(userId).find(({ id }) => !acknowledgedIds.includes(id));
  const matchId = match?.id;
  const peerId = match && getPeerId(match, userId);

  const profile = useOperationQuery('getProfile', peerId ? { userId: peerId } : null);
  const swipedCard = useAppSelector(
    (state) => state.deck.recentSwipes.find((swipe) => swipe.card.id === peerId)?.card,
  );
  useForegroundEffect(profile.reloadData);

  const acknowledgeMatch = useCallback(() => {
    if (matchId) dispatch(outboxItemQueued({ type: 'acknowledgeMatch', input: { matchId } }));
  }, [dispatch, matchId]);

  // A match with a suspended member would otherwise hold back every later one.
  const isPeerUnavailable = profile.refusal?.code === 'memberUnavailable' && !profile.isFetching;
  useEffect(() => {
    if (isPeerUnavailable) acknowledgeMatch();
  }, [isPeerUnavailable, acknowledgeMatch]);

  const card = profile.data?.card ?? swipedCard;
  const unseenMatch: UnseenMatch | null =
    matchId && card ? { id: matchId, card: removeExpiredPhotos(card, now) } : null;
  return { unseenMatch, acknowledgeMatch };
}

function useUnseenMatches(userId: string): Match[] {
  const dispatch = useAppDispatch();
  const { firestore } = usePorts().firebase;
  const [matches, setMatches] = useState<Match[]>([]);

  useEffect(
    () =>
      watchUnseenMatches(firestore, userId, (unseenMatches) => {
        setMatches(unseenMatches);
        for (const match of unseenMatches) {
          dispatch(matchFound({ userId: getPeerId(match, userId) }));
        }
      }),
    [dispatch, firestore, userId],
  );
  return matches;
}
