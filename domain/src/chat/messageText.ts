import { CHAT_LIMITS } from '../limits/chat';

/** Counts code points, so a surrogate pair is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** A single line that never ends in half a surrogate pair. */
export function createPreviewText(text: string): string {
  const line = text.replace(/\s+/g, ' ').trim();
  return Array.from(line).slice(0, CHAT_LIMITS.maxPreviewLength).join('');
}
