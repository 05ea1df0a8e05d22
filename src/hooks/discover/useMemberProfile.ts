import type { MemberCard } from '@daylit/domain/contract/cards';
import { useEffect } from 'react';
import { removeExpiredPhotos } from '../../store/deck/visibleCards';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { matchFound, memberFoundUnavailable } from '../../store/slices/deckSlice';
import { useOwnUserId } from '../useAccountSession';
import { useActionListener } from '../useActionListener';
import { useOperationQuery } from '../useOperationQuery';
import { useServerTime } from '../useServerTime';
import { useHiddenMemberIds } from './useHiddenMemberIds';

/** Shows `cachedCard` until the server replies. `card` is undefined once the member is hidden. */
export function useMemberProfile(userId: string, cachedCard: MemberCard | undefined) {
  const dispatch = useAppDispatch();
  const now = useServerTime();
  const { data, refusal, isFetching, reloadData } = useOperationQuery('getProfile', { userId });
  const isOwnProfile = userId === useOwnUserId();
  const isHidden = useHiddenMemberIds().has(userId);
  const isInDeck = useAppSelector((state) => state.deck.cards.some(({ id }) => id === userId));
  const isUnavailable = refusal?.code === 'memberUnavailable' && !isFetching;

  useActionListener(matchFound, (peer) => {
    if (peer.userId === userId) reloadData();
  });
  useEffect(() => {
    if (isUnavailable) dispatch(memberFoundUnavailable({ userId }));
  }, [dispatch, isUnavailable, userId]);

  const card = isUnavailable ? undefined : (data?.card ?? cachedCard);
  const isUnanswered = data?.hasSwiped === false && !isHidden && !isOwnProfile;
  const matchId = data?.matchId ?? null;
  const isRelationshipKnown = data !== undefined || isInDeck;
  return {
    card: card && removeExpiredPhotos(card, now),
    matchId,
    /** Undefined until it is known whether the two have matched. */
    hasAlbumAccess: isRelationshipKnown ? isOwnProfile || matchId !== null : undefined,
    canSwipe: isInDeck || isUnanswered,
    isOwnProfile,
    isUnavailable,
    refusal,
    isFetching,
    reloadData,
  };
}
