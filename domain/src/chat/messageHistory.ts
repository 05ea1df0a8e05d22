import { isEqual, orderBy } from 'es-toolkit';
import type { Message } from '../model/messages';

export const MESSAGE_PAGE_SIZE = 30;

/** The loaded part of a conversation. */
export interface MessageHistory {
  /** Newest first, without gaps. */
  messages: Message[];
  hasOlder: boolean;
}

/** A page omits the one message that the outbox may be writing, so a full page can be one short. */
function isFullPage(page: readonly Message[]): boolean {
  return page.length >= MESSAGE_PAGE_SIZE - 1;
}

/** Unchanged messages keep their identity, so their rows do not render again. */
export function mergeMessages(history: MessageHistory, updates: Message[]): MessageHistory {
  const messagesById = new Map(history.messages.map((message) => [message.id, message]));
  for (const message of updates) {
    if (!isEqual(messagesById.get(message.id), message)) messagesById.set(message.id, message);
  }
  const messages = orderBy([...messagesById.values()], ['createdAt', 'id'], ['desc', 'desc']);
  return { ...history, messages };
}

/** A page that does not overlap `history` replaces it, because messages may lie between the two. */
export function applyLatestPage(history: MessageHistory | null, page: Message[]): MessageHistory {
  const pageIds = new Set(page.map((message) => message.id));
  return history?.messages.some((message) => pageIds.has(message.id))
    ? mergeMessages(history, page)
    : { messages: page, hasOlder: isFullPage(page) };
}

/** Ignores the page if `history` was replaced after the page before `cursor` was requested. */
export function applyOlderPage(
  history: MessageHistory,
  cursor: Message,
  page: Message[],
): MessageHistory {
  if (history.messages.at(-1)?.id !== cursor.id) return history;
  return { ...mergeMessages(history, page), hasOlder: isFullPage(page) };
}

/** Time of the newest message or game answer that `userId` has received; 0 when there is none. */
export function getLatestIncomingTime(messages: readonly Message[], userId: string): number {
  return messages.reduce((latestTime, message) => {
    if (message.senderId !== userId) return Math.max(latestTime, message.createdAt);
    return message.kind === 'game' ? Math.max(latestTime, message.answeredAt ?? 0) : latestTime;
  }, 0);
}
