import { DAY_MS } from '../time';

export const CHAT_LIMITS = {
  maxMessageLength: 2000,
  endedMatchRetentionMs: 90 * DAY_MS,
} as const;
