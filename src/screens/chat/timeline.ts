import { getGameQuestions } from '@daylit/domain/chat/games';
import type { Message } from '@daylit/domain/model/messages';
import { HOUR_MS, MINUTE_MS } from '@daylit/domain/time';
import { isSameDay } from 'date-fns/isSameDay';
import type { OutgoingItem } from '../../store/conversations/outgoingItems';

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;
const MIN_SEPARATOR_GAP_MS = HOUR_MS;

interface TimelineEntry {
  message: Message;
  /** Present for an own message that no snapshot has contained yet. */
  outgoingItem?: OutgoingItem;
}

export interface TimelineRow extends TimelineEntry {
  isOwn: boolean;
  hasSeparator: boolean;
  /** True when the row directly follows one from the same sender. */
  continuesGroup: boolean;
  isNewest: boolean;
}

/** `messages` and the result are newest first; `outgoingItems` is oldest first. */
export function buildTimeline(
  messages: readonly Message[],
  outgoingItems: readonly OutgoingItem[],
  userId: string,
): TimelineRow[] {
  const storedIds = new Set(messages.map((message) => message.id));
  const newestStoredTime = messages[0]?.createdAt ?? 0;
  const outgoingEntries = outgoingItems
    .filter((item) => !storedIds.has(item.id))
    .map((item) => ({
      message: createLocalMessage(item, userId, Math.max(item.queuedAt, newestStoredTime)),
      outgoingItem: item,
    }));
  const entries: TimelineEntry[] = [
    ...outgoingEntries.reverse(),
    ...messages.map((message) => ({ message })),
  ];

  return entries.map((entry, index) => {
    const { senderId, createdAt } = entry.message;
    const previous = entries[index + 1]?.message;
    const previousTime = previous?.createdAt ?? 0;
    const gapMs = createdAt - previousTime;
    const hasSeparator = gapMs >= MIN_SEPARATOR_GAP_MS || !isSameDay(createdAt, previousTime);
    return {
      ...entry,
      isOwn: senderId === userId,
      hasSeparator,
      continuesGroup: !hasSeparator && previous?.senderId === senderId && gapMs <= MAX_GROUP_GAP_MS,
      isNewest: index === 0,
    };
  });
}

function createLocalMessage(item: OutgoingItem, senderId: string, createdAt: number): Message {
  const header = { id: item.id, channelId: item.input.matchId, senderId, createdAt };
  if (item.type === 'writeMessage') return { ...header, kind: 'text', text: item.input.text };
  return {
    ...header,
    kind: 'game',
    game: item.input.setup.game,
    payload: { questions: getGameQuestions(item.input.setup), photo: null },
    answers: {},
    state: 'open',
    answeredAt: null,
  };
}
