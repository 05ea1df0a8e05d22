import type { StoredImage } from './photos';

export const GAME_TYPES = ['thisOrThat', 'guessStory', 'twoTruths'] as const;
export type GameType = (typeof GAME_TYPES)[number];

/** The part of a Firestore `Timestamp` that the client and Admin SDKs have in common. */
interface StoredTime {
  toMillis(): number;
}

interface MessageHeader<Time> {
  id: string;
  /** The id of the match. */
  channelId: string;
  senderId: string;
  createdAt: Time;
}

interface TextMessage<Time> extends MessageHeader<Time> {
  kind: 'text';
  text: string;
}

/** This or That has several questions of two options; the other games have one of three. */
export interface GamePayload {
  questions: { options: string[] }[];
  /** Guess the Story only. The image's kind is `gamePhoto`, and its id is the message id. */
  photo: Pick<StoredImage, 'thumbhash'> | null;
}

export interface GameMessage<Time = number> extends MessageHeader<Time> {
  kind: 'game';
  game: GameType;
  payload: GamePayload;
  /** An option index per question, by user id; the sender's is the solution. Empty while open. */
  answers: Record<string, number[]>;
  state: 'open' | 'answered';
  answeredAt: Time | null;
}

/**
 * `messages/{id}`. Its stored times are Firestore timestamps, because the rules can verify only
 * those as server time in a client's write. `decodeMessage` converts them to milliseconds.
 */
export type Message<Time = number> = TextMessage<Time> | GameMessage<Time>;

/** `readMarkers/{userId_peerId}` */
export interface ReadMarker {
  userId: string;
  peerId: string;
  /** Time of the newest message or answer that the member has seen; 0 for an empty chat. */
  readAt: number;
}

export function decodeMessage(stored: Message<StoredTime>): Message {
  const createdAt = decodeTime(stored.createdAt);
  return stored.kind === 'text'
    ? { ...stored, createdAt }
    : { ...stored, createdAt, answeredAt: stored.answeredAt && decodeTime(stored.answeredAt) };
}

/** The client SDK keeps fractions of a millisecond, which the Admin SDK truncates. */
function decodeTime(time: StoredTime): number {
  return Math.floor(time.toMillis());
}
