import { getPeerId, parseMatchId, type Match } from '@daylit/domain/model/matching';
import { useEffect, useState } from 'react';
import { watchMatch } from '../../services/matchLists';
import { selectListedMatches } from '../../store/conversations/conversationSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { conversationEnded } from '../../store/slices/conversationsSlice';
import { useOwnUserId } from '../useAccountSession';
import { usePorts } from '../usePorts';

/**
 * Watches the match itself, because a push or the Match modal can open a chat that the Matches list
 * does not hold. `match` is undefined while loading, and null when the member may not read it.
 */
export function useChatMatch(matchId: string) {
  const dispatch = useAppDispatch();
  const { firestore } = usePorts().firebase;
  const peerId = getPeerId(parseMatchId(matchId), useOwnUserId());
  const listedMatch = useAppSelector((state) =>
    selectListedMatches(state).find((match) => match.id === matchId),
  );
  const isRemoved = useAppSelector((state) => state.conversations.removedPeerIds.includes(peerId));
  const [watchedMatch, setWatchedMatch] = useState<Match | null>();
  useEffect(() => watchMatch(firestore, matchId, setWatchedMatch), [firestore, matchId]);

  const match = watchedMatch === undefined ? listedMatch : watchedMatch;
  const hasEnded = isRemoved || match === null || match?.state === 'unmatched';
  useEffect(() => {
    if (hasEnded) dispatch(conversationEnded({ matchId }));
  }, [dispatch, hasEnded, matchId]);

  return { match, peerId, hasEnded };
}
