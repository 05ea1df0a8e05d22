import { DAY_MS, HOUR_MS } from '../time';

export const CHAT_LIMITS = {
  maxMessageLength: 2000,
  maxPreviewLength: 120,
  maxMessagesPerWindow: 1000,
  messageWindowMs: HOUR_MS,
  maxPeersPerRequest: 60,
  endedMatchRetentionMs: 90 * DAY_MS,
} as const;

export const GAME_LIMITS = {
  thisOrThatPairCount: 5,
  /** Statements in Two Truths, and captions in Guess the Story. */
  statementCount: 3,
  maxStatementLength: 120,
  /** Any earned badge at this level makes every game free. */
  freeGamesBadgeLevel: 2,
} as const;
