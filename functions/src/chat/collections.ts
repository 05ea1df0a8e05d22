import type { Message, ReadMarker } from '@daylit/domain/model/messages';
import type { StoredImage } from '@daylit/domain/model/photos';
import type { Timestamp } from 'firebase-admin/firestore';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';

export type StoredMessage = Message<Timestamp>;

/** `gameSolutions/{messageId}`; server only. */
interface GameSolution {
  userId: string;
  channelId: string;
  choices: number[];
  photo: StoredImage | null;
}

/** `messageCounters/{userId}`; incremented by its owner in the batch that stores a text message. */
interface MessageCounter {
  messageCount: number;
  lastMessageId: string;
  /** When the server last reset `messageCount`. */
  resetAt?: number;
}

export function getMessages({ firestore }: ServerContext) {
  return getCollection<StoredMessage>(firestore, 'messages');
}

export function getGameSolutions({ firestore }: ServerContext) {
  return getCollection<GameSolution>(firestore, 'gameSolutions');
}

export function getReadMarkers({ firestore }: ServerContext) {
  return getCollection<ReadMarker>(firestore, 'readMarkers');
}

export function getMessageCounters({ firestore }: ServerContext) {
  return getCollection<MessageCounter>(firestore, 'messageCounters');
}
