import { getDirectedPairId, getMatchId } from '@daylit/domain/model/matching';
import type { ReadMarker } from '@daylit/domain/model/messages';
import { chunk } from 'es-toolkit';
import { doc, query, setDoc, where, type Firestore } from 'firebase/firestore';
import { getCollection, isPermissionDenied, watchQuery } from './firestoreWatch';
import type { Unsubscribe } from './ports';

const MAX_IN_FILTER_VALUES = 30;

/** `ReadMarker.readAt` by match id; null for a chat that the member has never opened. */
export type ReadTimes = Record<string, number | null>;

function getReadMarkers(firestore: Firestore) {
  return getCollection<ReadMarker>(firestore, 'readMarkers');
}

export function watchReadTimes(
  firestore: Firestore,
  userId: string,
  peerIds: string[],
  onChange: (readTimes: ReadTimes) => void,
): Unsubscribe {
  const subscriptions = chunk(peerIds, MAX_IN_FILTER_VALUES).map((queriedIds) =>
    watchQuery(
      query(
        getReadMarkers(firestore),
        where('userId', '==', userId),
        where('peerId', 'in', queriedIds),
      ),
      (markers) => {
        const entries = queriedIds.map((peerId) => {
          const readAt = markers.find((marker) => marker.peerId === peerId)?.readAt ?? null;
          return [getMatchId(userId, peerId), readAt] as const;
        });
        onChange(Object.fromEntries(entries));
      },
    ),
  );
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

export async function writeReadMarker(firestore: Firestore, marker: ReadMarker): Promise<void> {
  const markerId = getDirectedPairId(marker.userId, marker.peerId);
  try {
    await setDoc(doc(getReadMarkers(firestore), markerId), marker);
  } catch (error) {
    // A denial means that the match has ended, or that another device has read further.
    if (!isPermissionDenied(error)) throw error;
  }
}
