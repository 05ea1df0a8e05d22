import type { SAFETY_LIMITS } from '@daylit/domain/limits/safety';
import type { ModerationAction, ReportReason } from '@daylit/domain/model/safety';
import type { CaseActionRequest } from '../../store/consoleApi';

export type CaseAction =
  { type: Exclude<ModerationAction, 'removePhoto'> } | { type: 'removePhoto'; imageId: string };

export interface SanctionOptions {
  reason: ReportReason;
  days: (typeof SAFETY_LIMITS.suspensionDays)[number];
}

export const ACTION_TEXTS: Record<ModerationAction, { label: string; effect: string }> = {
  dismiss: {
    label: 'Dismiss report',
    effect: 'The member isn’t told. The reporter hears that the report was reviewed.',
  },
  warn: {
    label: 'Warn member',
    effect: 'They must acknowledge the warning, and lose their Respectful badge.',
  },
  suspend: {
    label: 'Suspend member',
    effect: 'They’re hidden and can’t contact anyone until it ends. They keep their matches.',
  },
  ban: {
    label: 'Ban member',
    effect: 'They’re locked out, and all their matches end. A reversal can’t bring those back.',
  },
  removePhoto: {
    label: 'Remove photo',
    effect: 'It leaves their profile and games for good, and they’re told. This case keeps a copy.',
  },
  reverse: {
    label: 'Reverse sanction',
    effect: 'Their status and Respectful badge return, unless another sanction stands.',
  },
};

export function buildActionRequest(
  action: CaseAction,
  input: { reportId: string; note: string },
  { reason, days }: SanctionOptions,
): CaseActionRequest {
  switch (action.type) {
    case 'removePhoto':
      return { operation: 'removeCasePhoto', input: { ...input, imageId: action.imageId } };
    case 'reverse':
      return { operation: 'reverseDecision', input };
    default: {
      // The server's schema strips the options that the action does not take.
      const verdict = { action: action.type, reason, days };
      return { operation: 'decideCase', input: { ...input, verdict } };
    }
  }
}
