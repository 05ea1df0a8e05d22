import type { Match } from '../model/matching';

export function isNewMatch(match: Match): boolean {
  return match.state === 'active' && match.lastMessage === null;
}

export function isOwnTurn({ lastMessage }: Match, userId: string): boolean {
  return lastMessage !== null && lastMessage.senderId !== userId;
}

/** `readAt` comes from the member's read marker, and is null if they never opened the chat. */
export function isMatchUnread(match: Match, userId: string, readAt: number | null): boolean {
  if (isNewMatch(match)) return readAt === null;
  return isOwnTurn(match, userId) && match.lastActivityAt > (readAt ?? 0);
}
