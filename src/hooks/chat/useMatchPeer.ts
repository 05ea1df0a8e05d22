import type { MatchPeer } from '@daylit/domain/contract/chat';
import type { Match } from '@daylit/domain/model/matching';
import { useEffect } from 'react';
import { useAppSelector } from '../../store/hooks';
import { outboxItemRefused } from '../../store/slices/outboxSlice';
import { useActionListener } from '../useActionListener';
import { useForegroundEffect } from '../useForegroundEffect';
import { useOperationQuery } from '../useOperationQuery';

export function useCachedPeer(matchId: string): MatchPeer | undefined {
  return useAppSelector((state) => state.conversations.peers[matchId]);
}

/** The other member of an active match: cached at once, then refreshed. */
export function useMatchPeer({ id: matchId, lastActivityAt }: Match): MatchPeer | undefined {
  const cachedPeer = useCachedPeer(matchId);
  const { data, reloadData } = useOperationQuery('getMatchPeers', { matchIds: [matchId] });
  useForegroundEffect(reloadData);
  useActionListener(outboxItemRefused, ({ refusal }) => {
    if (refusal.code === 'peerUnavailable') reloadData();
  });

  // A new message shows that a suspension has been lifted.
  const isUnavailable = data?.peers[0]?.isAvailable === false;
  useEffect(() => {
    if (isUnavailable) reloadData();
  }, [isUnavailable, lastActivityAt, reloadData]);

  return data?.peers[0] ?? cachedPeer;
}
