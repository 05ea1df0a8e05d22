import { doc, serverTimestamp, setDoc, type Firestore } from 'firebase/firestore';

export interface OutgoingMessage {
  matchId: string;
  text: string;
}

export async function writeMessage(
  firestore: Firestore,
  senderId: string,
  messageId: string,
  { matchId, text }: OutgoingMessage,
): Promise<void> {
  await setDoc(doc(firestore, 'messages', messageId), {
    id: messageId,
    channelId: matchId,
    senderId,
    kind: 'text',
    text,
    createdAt: serverTimestamp(),
  });
}
