import type { ServerContext } from '@daylit/functions/core/context';
import { Timestamp } from 'firebase-admin/firestore';

export interface SeedMessage {
  id: string;
  channelId: string;
  senderId: string;
  text: string;
  sentAt: number;
}

/** Writes text messages as their senders' clients would; the message trigger updates the match. */
export async function writeMessages(
  { firestore }: ServerContext,
  messages: SeedMessage[],
): Promise<void> {
  const batch = firestore.batch();
  for (const { sentAt, ...message } of messages) {
    batch.set(firestore.collection('messages').doc(message.id), {
      ...message,
      kind: 'text',
      createdAt: Timestamp.fromMillis(sentAt),
    });
  }
  await batch.commit();
}

export async function hasSentMessage(
  { firestore }: ServerContext,
  channelId: string,
  senderId: string,
): Promise<boolean> {
  const messages = await firestore
    .collection('messages')
    .where('channelId', '==', channelId)
    .where('senderId', '==', senderId)
    .limit(1)
    .get();
  return !messages.empty;
}
