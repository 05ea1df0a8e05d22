import type { Match } from '@daylit/domain/model/matching';
import { doc, limit, orderBy, query, where, type Firestore } from 'firebase/firestore';
import { getCollection, watchDocument, watchQuery } from './firestoreWatch';
import type { Unsubscribe } from './ports';

/** New matches have a list of their own, so that an old one shows without paging through chats. */
export type MatchListName = 'all' | 'new';

function getMatches(firestore: Firestore) {
  return getCollection<Match>(firestore, 'matches');
}

/** Reports the `maxCount` matches of a list that have the latest activity. */
export function watchMatchList(
  firestore: Firestore,
  { userId, listName, maxCount }: { userId: string; listName: MatchListName; maxCount: number },
  onChange: (matches: Match[]) => void,
): Unsubscribe {
  return watchQuery(
    query(
      getMatches(firestore),
      where('listedFor', 'array-contains', userId),
      ...(listName === 'new'
        ? [where('state', '==', 'active'), where('lastMessage', '==', null)]
        : []),
      orderBy('lastActivityAt', 'desc'),
      limit(maxCount),
    ),
    onChange,
  );
}

/** Reports null for a match that does not exist or that the member may not read. */
export function watchMatch(
  firestore: Firestore,
  matchId: string,
  onChange: (match: Match | null) => void,
): Unsubscribe {
  return watchDocument(doc(getMatches(firestore), matchId), onChange, () => onChange(null));
}
