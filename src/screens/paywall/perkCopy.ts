import { formatDuration } from '@daylit/domain/formatDuration';
import { BOOST_LIMITS } from '@daylit/domain/limits/billing';
import type { Perk } from '@daylit/domain/model/billing';
import type { IconName } from '../../components/Icon';

interface PerkCopy {
  icon: IconName;
  name: string;
  /** Leads the Paywall when the member has reached for this perk. */
  headline: string;
  description: string;
}

export const PERK_COPY: Record<Perk, PerkCopy> = {
  likedYou: {
    icon: 'eye',
    name: 'See who liked you',
    headline: 'See who likes you',
    description: 'Like them back and it’s a match.',
  },
  unlimitedLikes: {
    icon: 'heart',
    name: 'Unlimited likes',
    headline: 'Never run out of likes',
    description: 'No waiting for your free likes at midnight.',
  },
  rewind: {
    icon: 'rotate-left',
    name: 'Unlimited rewinds',
    headline: 'Take that swipe back',
    description: 'Undo a pass or a like, as often as you need.',
  },
  weeklyBoost: {
    icon: 'bolt',
    name: 'A free boost every week',
    headline: 'Stand out every week',
    description: `Be seen sooner for ${formatDuration(BOOST_LIMITS.durationMs)}.`,
  },
  hardFilters: {
    icon: 'sliders',
    name: 'Hard filters',
    headline: 'See only who you’re looking for',
    description: 'Hide everyone outside your filters.',
  },
  incognito: {
    icon: 'user-secret',
    name: 'Incognito browsing',
    headline: 'Choose who gets to see you',
    description: 'Only people you like can see you.',
  },
  travel: {
    icon: 'plane',
    name: 'Travel mode',
    headline: 'Meet people before you land',
    description: 'Match in any city in the world.',
  },
};
