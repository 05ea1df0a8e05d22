import { getPeerId, type Match, type MessagePreview } from '../model/matching';
import type { Message } from '../model/messages';
import { GAME_NAMES } from './games';
import { createPreviewText } from './messageText';

/** A message, or the answer to a game. An answer is a reply, but needs none itself. */
export interface ChatActivity {
  kind: 'message' | 'answer';
  preview: MessagePreview;
}

type ActivitySummary = Pick<
  Match,
  'lastMessage' | 'lastActivityAt' | 'firstMessageAt' | 'firstReplyAt'
>;

/** The message itself, followed by its answer if it is an answered game. */
export function listActivities(message: Message, match: Pick<Match, 'userIds'>): ChatActivity[] {
  const { id, senderId, createdAt: sentAt } = message;
  if (message.kind === 'text') {
    const text = createPreviewText(message.text);
    return [{ kind: 'message', preview: { id, senderId, sentAt, text } }];
  }

  const gameName = GAME_NAMES[message.game];
  const start: ChatActivity = {
    kind: 'message',
    preview: { id, senderId, sentAt, text: `Started ${gameName}` },
  };
  if (message.answeredAt === null) return [start];
  const answerPreview = {
    id,
    senderId: getPeerId(match, senderId),
    sentAt: message.answeredAt,
    text: `Answered ${gameName}`,
  };
  return [start, { kind: 'answer', preview: answerPreview }];
}

/** Inclusive, because the message may already have been recorded as a reply to an earlier one. */
export function isEarliestMessage(match: Match, message: Message): boolean {
  return message.createdAt <= (match.firstMessageAt[message.senderId] ?? Infinity);
}

/** Every field is a minimum or a maximum, so neither repetition nor order changes the result. */
export function summarizeActivities(
  match: Match,
  activities: readonly ChatActivity[],
): ActivitySummary {
  const firstMessageAt = { ...match.firstMessageAt };
  const firstReplyAt = { ...match.firstReplyAt };
  let { lastMessage } = match;

  for (const { kind, preview } of activities) {
    if (kind === 'message') keepEarliestTime(firstMessageAt, preview);
    if (!lastMessage || isLaterPreview(preview, lastMessage)) lastMessage = preview;
  }
  for (const { preview } of activities) {
    const firstIncomingAt = firstMessageAt[getPeerId(match, preview.senderId)] ?? Infinity;
    if (preview.sentAt > firstIncomingAt) keepEarliestTime(firstReplyAt, preview);
  }

  const lastActivityAt = lastMessage?.sentAt ?? match.lastActivityAt;
  return { lastMessage, lastActivityAt, firstMessageAt, firstReplyAt };
}

function keepEarliestTime(times: Record<string, number>, { senderId, sentAt }: MessagePreview) {
  times[senderId] = Math.min(times[senderId] ?? Infinity, sentAt);
}

function isLaterPreview(preview: MessagePreview, other: MessagePreview): boolean {
  return preview.sentAt === other.sentAt ? preview.id > other.id : preview.sentAt > other.sentAt;
}
