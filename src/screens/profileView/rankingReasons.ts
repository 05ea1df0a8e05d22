import { getIdentityBadges } from '@daylit/domain/catalog/identityBadges';
import type { MemberCard } from '@daylit/domain/contract/cards';
import { getSharedBadgeIds, listUnmetPreferences } from '@daylit/domain/discovery/preferences';
import type { User } from '@daylit/domain/model/user';
import { compact } from 'es-toolkit';
import type { IconName } from '../../components/Icon';
import { describeSharedBadgeCount, describeUnmetPreferences } from '../discover/cardText';

interface RankingReason {
  icon: IconName;
  title: string;
  detail: string;
  /** False for a preference that the member is outside of. */
  isFavorable: boolean;
}

function listBadgeLabels(badgeIds: readonly string[]): string {
  return getIdentityBadges(badgeIds)
    .map((badge) => badge.label)
    .join(', ');
}

/** The ranking factors that are safe to tell. Boosts and activity times stay private. */
export function listRankingReasons(
  { identityBadgeIds, prefs }: Pick<User, 'identityBadgeIds' | 'prefs'>,
  card: MemberCard,
): RankingReason[] {
  const sharedIds = getSharedBadgeIds(identityBadgeIds, card.badgeIds);
  const preferredIds = getSharedBadgeIds(prefs.badgeIds, card.badgeIds);
  const unmetPreferences = listUnmetPreferences(prefs, card);
  const isWithinDistance = !unmetPreferences.includes('distance');
  const isWithinAgeRange = !unmetPreferences.includes('age');

  return compact<RankingReason | false>([
    card.superLikedYou && {
      icon: 'star',
      title: 'Sent you a super like',
      detail: 'Super likes always come first.',
      isFavorable: true,
    },
    sharedIds.length > 0 && {
      icon: 'link',
      title: describeSharedBadgeCount(sharedIds.length),
      detail: listBadgeLabels(sharedIds),
      isFavorable: true,
    },
    preferredIds.length > 0 && {
      icon: 'tags',
      title: 'Has what you’re looking for',
      detail: listBadgeLabels(preferredIds),
      isFavorable: true,
    },
    {
      icon: card.isVisiting ? 'plane' : 'location-dot',
      title: isWithinDistance ? 'Within your distance' : describeUnmetPreferences(['distance']),
      detail: `${card.isVisiting ? 'Visiting ' : ''}${card.distanceKm} km away. You chose ${prefs.distanceKm} km.`,
      isFavorable: isWithinDistance,
    },
    {
      icon: 'cake-candles',
      title: isWithinAgeRange ? 'In your age range' : describeUnmetPreferences(['age']),
      detail: `Aged ${card.age}. You chose ${prefs.ageMin} to ${prefs.ageMax}.`,
      isFavorable: isWithinAgeRange,
    },
    unmetPreferences.includes('badges') && {
      icon: 'tags',
      title: describeUnmetPreferences(['badges']),
      detail: `You chose ${listBadgeLabels(prefs.badgeIds)}.`,
      isFavorable: false,
    },
  ]);
}
