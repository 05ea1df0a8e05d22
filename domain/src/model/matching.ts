import type { GameType } from './messages';

export const SWIPE_KINDS = ['pass', 'like', 'super'] as const;
export type SwipeKind = (typeof SWIPE_KINDS)[number];

/** `swipes/{fromId_toId}` */
export interface Swipe {
  id: string;
  fromId: string;
  toId: string;
  kind: SwipeKind;
  createdAt: number;
  rewound: boolean;
  /** Set in the batch that creates the match. */
  matched: boolean;
  /** True while this like is left out of the liker list, because its sender is not discoverable. */
  evicted?: boolean;
  /** `likesResetAt` of the day that this like was charged to; null when no like was charged. */
  chargedResetAt: number | null;
}

export interface MessagePreview {
  id: string;
  senderId: string;
  text: string;
  sentAt: number;
}

/** `matches/{sorted pair}` */
export interface Match {
  id: string;
  userIds: [string, string];
  /** `userIds` again, as fields that a range query can use. */
  firstUserId: string;
  secondUserId: string;
  channelId: string;
  state: 'active' | 'unmatched';
  /** Members whose Matches list contains this match, and who can read this document. */
  listedFor: string[];
  /** Members who have not yet seen the Match modal. */
  unseenBy: string[];
  lastMessage: MessagePreview | null;
  lastActivityAt: number;
  /** Time of each member's first message, by user id. */
  firstMessageAt: Record<string, number>;
  /** Time of each member's first message or game answer after the other's first message. */
  firstReplyAt: Record<string, number>;
  /** The games that each member has started, by user id. Absent until the first game. */
  startedGames?: Record<string, GameType[]>;
  createdAt: number;
  endedAt: number | null;
}

/** Document id of a swipe or a block. */
export function getDirectedPairId(fromId: string, toId: string): string {
  return `${fromId}_${toId}`;
}

export function sortUserIds(firstId: string, secondId: string): [string, string] {
  return firstId < secondId ? [firstId, secondId] : [secondId, firstId];
}

export function getMatchId(firstId: string, secondId: string): string {
  return getDirectedPairId(...sortUserIds(firstId, secondId));
}

export function parseMatchId(matchId: string): Pick<Match, 'userIds'> {
  const [firstId = '', secondId = ''] = matchId.split('_');
  return { userIds: [firstId, secondId] };
}

export function getPeerId(match: Pick<Match, 'userIds'>, userId: string): string {
  return match.userIds[0] === userId ? match.userIds[1] : match.userIds[0];
}

export function isActiveLike(swipe: Swipe | undefined): boolean {
  return swipe !== undefined && !swipe.rewound && swipe.kind !== 'pass';
}
