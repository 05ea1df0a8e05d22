import type { AuditRow, CaseSummary } from '@daylit/domain/contract/moderation';
import type { ModerationAction, ReportReason } from '@daylit/domain/model/safety';
import type { MemberStatus } from '@daylit/domain/model/user';
import { REASON_TEXTS } from '@daylit/domain/safety/reportReasons';
import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import {
  faBan,
  faCheck,
  faChild,
  faCommentSlash,
  faEyeSlash,
  faFlag,
  faHourglassHalf,
  faImage,
  faInbox,
  faMasksTheater,
  faRotateLeft,
  faSackDollar,
  faTriangleExclamation,
  faUser,
  faUserSlash,
} from '@fortawesome/free-solid-svg-icons';

export interface Display {
  label: string;
  icon: IconDefinition;
  tone: 'neutral' | 'accent' | 'gold' | 'success' | 'danger';
}

const REASON_STYLES: Record<ReportReason, Omit<Display, 'label'>> = {
  underage: { icon: faChild, tone: 'danger' },
  threats: { icon: faTriangleExclamation, tone: 'danger' },
  harassment: { icon: faCommentSlash, tone: 'gold' },
  sexualContent: { icon: faEyeSlash, tone: 'gold' },
  scam: { icon: faSackDollar, tone: 'gold' },
  fakePhotos: { icon: faMasksTheater, tone: 'neutral' },
  other: { icon: faFlag, tone: 'neutral' },
};

export const ACTION_DISPLAYS: Record<ModerationAction, Display> = {
  dismiss: { label: 'Dismissed', icon: faCheck, tone: 'neutral' },
  warn: { label: 'Warned', icon: faTriangleExclamation, tone: 'gold' },
  suspend: { label: 'Suspended', icon: faHourglassHalf, tone: 'gold' },
  ban: { label: 'Banned', icon: faBan, tone: 'danger' },
  removePhoto: { label: 'Photo removed', icon: faImage, tone: 'accent' },
  reverse: { label: 'Reversed', icon: faRotateLeft, tone: 'success' },
};

export const STATUS_DISPLAYS: Record<MemberStatus, Display> = {
  active: { label: 'Account active', icon: faUser, tone: 'success' },
  suspended: { ...ACTION_DISPLAYS.suspend, label: 'Account suspended' },
  banned: { ...ACTION_DISPLAYS.ban, label: 'Account banned' },
  deleted: { label: 'Account deleted', icon: faUserSlash, tone: 'neutral' },
};

export function getReasonDisplay(reason: ReportReason): Display {
  return { ...REASON_STYLES[reason], label: REASON_TEXTS[reason].label };
}

export function getOutcomeDisplay({ decision }: CaseSummary): Display {
  if (decision === null) return { label: 'Open', icon: faInbox, tone: 'accent' };
  return ACTION_DISPLAYS[decision.isReversed ? 'reverse' : decision.action];
}

export function getModeratorLabel({ moderatorEmail }: AuditRow): string {
  return moderatorEmail ?? 'Former moderator';
}
