import { doc, increment, serverTimestamp, writeBatch, type Firestore } from 'firebase/firestore';
import { isPermissionDenied } from './firestoreWatch';

export interface OutgoingMessage {
  matchId: string;
  text: string;
}

/** The rules accept a message only together with an increment of its sender's counter. */
export async function writeMessage(
  firestore: Firestore,
  senderId: string,
  messageId: string,
  { matchId, text }: OutgoingMessage,
): Promise<'stored' | 'denied'> {
  const batch = writeBatch(firestore);
  batch.set(doc(firestore, 'messages', messageId), {
    id: messageId,
    channelId: matchId,
    senderId,
    kind: 'text',
    text,
    createdAt: serverTimestamp(),
  });
  batch.set(
    doc(firestore, 'messageCounters', senderId),
    { messageCount: increment(1), lastMessageId: messageId },
    { merge: true },
  );
  try {
    await batch.commit();
    return 'stored';
  } catch (error) {
    if (isPermissionDenied(error)) return 'denied';
    throw error;
  }
}
