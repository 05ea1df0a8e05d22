import type { MatchPeer } from '@daylit/domain/contract/chat';
import { useAppSelector } from '../../store/hooks';
import { outboxItemRefused } from '../../store/slices/outboxSlice';
import { useActionListener } from '../useActionListener';
import { useForegroundEffect } from '../useForegroundEffect';
import { useOperationQuery } from '../useOperationQuery';

export function useCachedPeer(matchId: string): MatchPeer | undefined {
  return useAppSelector((state) => state.conversations.peers[matchId]);
}

/** The other member of an active match: cached at once, then refreshed. */
export function useMatchPeer(matchId: string): MatchPeer | undefined {
  const cachedPeer = useCachedPeer(matchId);
  const { data, reload } = useOperationQuery('getMatchPeers', { matchIds: [matchId] });
  useForegroundEffect(reload);
  useActionListener(outboxItemRefused, ({ refusal }) => {
    if (refusal.code === 'peerUnavailable') reload();
  });
  return data?.peers[0] ?? cachedPeer;
}
