import type { Match } from '@daylit/domain/model/matching';
import { sortBy } from 'es-toolkit';
import { query, where, type Firestore } from 'firebase/firestore';
import { getCollection, watchQuery } from './firestoreWatch';
import type { Unsubscribe } from './ports';

/** Reports the matches whose Match modal `userId` has not seen, oldest first. */
export function watchUnseenMatches(
  firestore: Firestore,
  userId: string,
  onChange: (matches: Match[]) => void,
): Unsubscribe {
  return watchQuery(
    query(getCollection<Match>(firestore, 'matches'), where('unseenBy', 'array-contains', userId)),
    (matches) => onChange(sortBy(matches, ['createdAt'])),
  );
}
