import { MESSAGE_PAGE_SIZE } from '@daylit/domain/chat/messageHistory';
import { decodeMessage, type Message } from '@daylit/domain/model/messages';
import {
  doc,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type Firestore,
} from 'firebase/firestore';
import { getCollection, watchDocument, watchQuery } from './firestoreWatch';
import type { Unsubscribe } from './ports';

function getMessages(firestore: Firestore) {
  return getCollection<Message<Timestamp>>(firestore, 'messages');
}

function createPageQuery(firestore: Firestore, matchId: string) {
  return query(
    getMessages(firestore),
    where('channelId', '==', matchId),
    orderBy('createdAt', 'desc'),
    limit(MESSAGE_PAGE_SIZE),
  );
}

/** Reports the newest page of a conversation, newest first. */
export function watchLatestMessages(
  firestore: Firestore,
  matchId: string,
  onChange: (page: Message[]) => void,
): Unsubscribe {
  return watchQuery(createPageQuery(firestore, matchId), (page) =>
    onChange(page.map(decodeMessage)),
  );
}

export function watchMessage(
  firestore: Firestore,
  messageId: string,
  onChange: (message: Message) => void,
): Unsubscribe {
  return watchDocument(doc(getMessages(firestore), messageId), (message) => {
    if (message) onChange(decodeMessage(message));
  });
}

/** The page includes `oldestLoaded`, so that no message of the same millisecond is skipped. */
export async function readOlderMessages(
  firestore: Firestore,
  oldestLoaded: Message,
): Promise<Message[]> {
  const { docs } = await getDocsFromServer(
    query(
      createPageQuery(firestore, oldestLoaded.channelId),
      startAfter(Timestamp.fromMillis(oldestLoaded.createdAt + 1)),
    ),
  );
  return docs
    .filter((document) => !document.metadata.hasPendingWrites)
    .map((document) => decodeMessage(document.data()));
}
