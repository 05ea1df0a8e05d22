import { CHAT_LIMITS } from '@daylit/domain/limits/chat';
import { getMatchId } from '@daylit/domain/model/matching';
import type { ReadMarker } from '@daylit/domain/model/messages';
import { MINUTE_MS } from '@daylit/domain/time';
import { chunk } from 'es-toolkit';
import { writeReadMarker } from '../../services/readMarkers';
import { callOperation } from '../callOperation';
import { getServerTime } from '../slices/clockSlice';
import {
  failedItemDiscarded,
  peerLoadFailed,
  peersLoaded,
  readTimesChanged,
} from '../slices/conversationsSlice';
import { outboxItemQueued } from '../slices/outboxSlice';
import type { AppThunk } from '../storeTypes';
import { selectActiveMatchIds } from './conversationSelectors';
import type { OutgoingItem } from './outgoingItems';

const PEER_MAX_AGE_MS = 10 * MINUTE_MS;

/** Fetches the names and photos of the listed matches that are missing or stale. Never rejects. */
export function loadMatchPeers(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const oldestFreshTime = getServerTime(getState()) - PEER_MAX_AGE_MS;
    const staleIds = selectActiveMatchIds(getState()).filter(
      (matchId) => (getState().conversations.peers[matchId]?.fetchedAt ?? 0) < oldestFreshTime,
    );
    const requests = chunk(staleIds, CHAT_LIMITS.maxPeersPerRequest).map(async (matchIds) => {
      const response = await dispatch(callOperation('getMatchPeers', { matchIds }));
      // A match can end while its request is in flight.
      const activeIds = selectActiveMatchIds(getState());
      const peers = response.peers.filter((peer) => activeIds.includes(peer.matchId));
      dispatch(peersLoaded({ peers, fetchedAt: getServerTime(getState()) }));
    });
    const outcomes = await Promise.allSettled(requests);
    if (outcomes.some(({ status }) => status === 'rejected')) dispatch(peerLoadFailed());
  };
}

/** The marker shows at once. It skips the outbox, because each later visit writes it again. */
export function markConversationRead(marker: ReadMarker): AppThunk {
  return (dispatch, _getState, { ports }) => {
    dispatch(readTimesChanged({ [getMatchId(marker.userId, marker.peerId)]: marker.readAt }));
    writeReadMarker(ports.firebase.firestore, marker).catch((error: unknown) =>
      ports.crashReporter.reportError(error),
    );
  };
}

export function resendFailedItem(item: OutgoingItem): AppThunk {
  return (dispatch) => {
    // This refusal has told the member that the game costs a credit.
    const isCostAccepted =
      item.delivery.status === 'failed' && item.delivery.refusal.code === 'gameNotFree';
    if (item.type === 'startGame') {
      const canSpendCredit = item.input.canSpendCredit || isCostAccepted;
      dispatch(outboxItemQueued({ type: item.type, input: { ...item.input, canSpendCredit } }));
    } else {
      dispatch(outboxItemQueued({ type: item.type, input: item.input }));
    }
    dispatch(failedItemDiscarded(item));
  };
}
