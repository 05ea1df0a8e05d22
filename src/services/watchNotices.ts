import type { Notice } from '@daylit/domain/model/safety';
import { sortBy } from 'es-toolkit';
import { query, where, type Firestore } from 'firebase/firestore';
import { getCollection, watchQuery } from './firestoreWatch';
import type { Unsubscribe } from './ports';

/** Reports the member's notices, oldest first. */
export function watchNotices(
  firestore: Firestore,
  userId: string,
  onChange: (notices: Notice[]) => void,
): Unsubscribe {
  return watchQuery(
    query(getCollection<Notice>(firestore, 'notices'), where('userId', '==', userId)),
    (notices) => onChange(sortBy(notices, ['createdAt'])),
  );
}
