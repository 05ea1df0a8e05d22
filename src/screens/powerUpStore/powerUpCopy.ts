import { formatDuration } from '@daylit/domain/formatDuration';
import { BOOST_LIMITS } from '@daylit/domain/limits/billing';
import { RANKING_WEIGHTS } from '@daylit/domain/limits/discovery';
import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import type { PowerUp } from '@daylit/domain/model/billing';
import type { Tone } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { formatDays } from '../../config/documents/documentContent';
import { formatCount } from '../../utils/formatCount';

interface PowerUpCopy {
  icon: IconName;
  tone: Tone;
  title: string;
  /** Singular; the plural adds an "s". */
  unit: string;
  description: string;
}

export const POWER_UP_COPY: Record<PowerUp, PowerUpCopy> = {
  superLikes: {
    icon: 'star',
    tone: 'superLike',
    title: 'Super likes',
    unit: 'super like',
    description:
      'Go to the top of their Discover, marked with a star. Your free daily ones are used first.',
  },
  boosts: {
    icon: 'bolt',
    tone: 'boost',
    title: 'Boosts',
    unit: 'boost',
    description: `Rank ${RANKING_WEIGHTS.boost} times higher in Discover for ${formatDuration(BOOST_LIMITS.durationMs)}.`,
  },
  extensions: {
    icon: 'hourglass-half',
    tone: 'gold',
    title: 'Extensions',
    unit: 'extension',
    description: `Keep a fresh photo live for ${formatDays(PHOTO_LIMITS.extensionMs)} more. Once per photo.`,
  },
  recovers: {
    icon: 'clock-rotate-left',
    tone: 'success',
    title: 'Recovers',
    unit: 'recover',
    description: `Bring a photo back for ${formatDays(PHOTO_LIMITS.recoveredLifetimeMs)}, within ${formatDays(PHOTO_LIMITS.recoveryWindowMs)} of its expiry. Once per photo.`,
  },
  games: {
    icon: 'dice',
    tone: 'accent',
    title: 'Games',
    unit: 'game',
    description: 'Each icebreaker is free once per match. Use these to play it again.',
  },
};

export function formatCredits(powerUp: PowerUp, count: number): string {
  return formatCount(count, POWER_UP_COPY[powerUp].unit);
}
