import type { EarnedBadgeType } from '@daylit/domain/model/earnedBadges';

/** `meaning` describes the badge to other members. */
export const EARNED_BADGE_DISPLAY = {
  active: { label: 'Active', icon: 'fire', meaning: 'Here most days of the week.' },
  respectful: {
    label: 'Respectful',
    icon: 'shield-heart',
    meaning: 'Keeps to the community standards.',
  },
  engaged: { label: 'Engaged', icon: 'comments', meaning: 'Replies to their matches.' },
} as const satisfies Record<EarnedBadgeType, object>;
