import { decodeMessage } from '@daylit/domain/model/messages';
import { getMessages, type StoredMessage } from '@daylit/functions/chat/collections';
import { updateMatchActivity } from '@daylit/functions/chat/updateMatchActivity';
import type { ServerContext } from '@daylit/functions/core/context';
import { readQuery } from '@daylit/functions/core/documents';
import { randomInt } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { callAsMember } from './memberOperations';

export interface SeedMessage {
  id: string;
  channelId: string;
  senderId: string;
  text: string;
  sentAt: number;
}

export function buildTextMessage({ sentAt, ...message }: SeedMessage): StoredMessage {
  return { ...message, kind: 'text', createdAt: Timestamp.fromMillis(sentAt) };
}

/** Stores text messages and updates their matches, whether or not the message trigger is running. */
export async function writeMessages(
  context: ServerContext,
  seedMessages: SeedMessage[],
): Promise<void> {
  const messages = seedMessages.map(buildTextMessage);
  const batch = context.firestore.batch();
  for (const message of messages) batch.set(getMessages(context).doc(message.id), message);
  await batch.commit();
  for (const message of messages) await updateMatchActivity(context, decodeMessage(message));
}

export async function hasSentMessage(
  context: ServerContext,
  channelId: string,
  senderId: string,
): Promise<boolean> {
  const messages = await getMessages(context)
    .where('channelId', '==', channelId)
    .where('senderId', '==', senderId)
    .limit(1)
    .get();
  return !messages.empty;
}

/** Answers at random every game in the conversation that is waiting for `userId`. */
export async function answerOpenGames(
  context: ServerContext,
  channelId: string,
  userId: string,
): Promise<void> {
  const openGames = await readQuery(
    getMessages(context).where('channelId', '==', channelId).where('state', '==', 'open'),
  );
  for (const message of openGames) {
    if (message.kind !== 'game' || message.senderId === userId) continue;
    const choices = message.payload.questions.map(({ options }) => randomInt(options.length));
    await callAsMember(context, userId, 'answerGame', { messageId: message.id, choices });
  }
}
