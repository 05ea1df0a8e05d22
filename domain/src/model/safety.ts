import type { ImageKind } from '../contract/cards';
import type { StoredImage } from './photos';
import type { Gender } from './user';

/** In queue order, most severe first. */
export const REPORT_REASONS = [
  'underage',
  'threats',
  'harassment',
  'sexualContent',
  'scam',
  'fakePhotos',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_STATES = ['open', 'actioned', 'dismissed'] as const;
export type ReportState = (typeof REPORT_STATES)[number];

export const DECISION_ACTIONS = ['dismiss', 'warn', 'suspend', 'ban'] as const;
export type DecisionAction = (typeof DECISION_ACTIONS)[number];

export const MODERATION_ACTIONS = [...DECISION_ACTIONS, 'removePhoto', 'reverse'] as const;
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];

/** `blocks/{blockerId_blockedId}` */
export interface Block {
  blockerId: string;
  blockedId: string;
  /** Sent by the blocker's app, so that the block list reveals nothing new about the member. */
  blockedName: string;
  createdAt: number;
  /** Set only when `blockedId` is not a member. */
  deleteAt?: Date;
}

/** `roles/{userId}` */
export interface Role {
  userId: string;
  role: 'moderator';
  grantedAt: number;
}

export interface ReportStatement {
  reason: ReportReason;
  text: string;
  createdAt: number;
}

export interface Decision {
  action: DecisionAction;
  /** The reason that the sanctioned member is given. */
  reason: ReportReason;
  suspensionEndsAt: number | null;
  isReversed: boolean;
}

/**
 * `reports/{id}`; server only. `text` and `createdAt` are those of the first statement, and
 * `reason` is the most severe of all statements. A deleted member's id is replaced with a token.
 */
export interface Report extends ReportStatement {
  id: string;
  reporterId: string;
  reportedId: string;
  reportedName: string;
  /** Index of `reason` in `REPORT_REASONS`. */
  priority: number;
  statements: ReportStatement[];
  /** A reversal changes `actioned` to `dismissed`. */
  state: ReportState;
  decision: Decision | null;
  decidedAt: number | null;
  /** Time of a decision or reversal whose effects are not all applied yet. */
  enforcementDueAt: number | null;
}

export interface EvidenceProfile {
  age: number;
  gender: Gender;
  bio: string;
  badgeIds: string[];
}

export interface EvidenceImage extends Pick<StoredImage, 'storagePath'> {
  id: string;
  kind: ImageKind;
  createdAt: number;
  isRemoved: boolean;
}

export interface EvidenceMessage {
  author: 'reporter' | 'reported';
  text: string;
  sentAt: number;
}

/** `reportEvidence/{reportId}`; server only. */
export interface Evidence {
  /** Null when the reporter could not have seen the profile. */
  profile: EvidenceProfile | null;
  images: EvidenceImage[];
  /** Oldest first. */
  messages: EvidenceMessage[];
  /** Null while the case is open. */
  purgeAt: number | null;
}

/** `auditLog/{id}`; server only. */
export interface AuditEntry {
  id: string;
  reportId: string;
  moderatorId: string;
  action: ModerationAction;
  note: string;
  createdAt: number;
}

export type Restriction =
  | { kind: 'suspension'; reason: ReportReason; endsAt: number }
  | { kind: 'ban'; reason: ReportReason };

export type Announcement =
  | { kind: 'warning'; reason: ReportReason }
  | { kind: 'photoRemoval' }
  | { kind: 'reversal' }
  | { kind: 'reportReview'; reportedAt: number; isUpheld: boolean };

/** `notices/{id}`. Its owner reads it, so it never identifies a reporter or a moderator. */
export type Notice<Content = Restriction | Announcement> = Content & {
  id: string;
  userId: string;
  createdAt: number;
};
