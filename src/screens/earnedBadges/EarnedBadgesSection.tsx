import { listActivityWindow } from '@daylit/domain/earnedBadges/criteria';
import { sumEarnedLevels } from '@daylit/domain/earnedBadges/levels';
import { createUnearnedBadge } from '@daylit/domain/earnedBadges/progression';
import { DAILY_ALLOWANCES } from '@daylit/domain/limits/discovery';
import type { EarnedBadgeType } from '@daylit/domain/model/earnedBadges';
import { getUtcDate } from '@daylit/domain/time';
import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../config/theme';
import {
  useAccountDocument,
  useEarnedLevels,
  useIsSubscriber,
  useOwnUser,
} from '../../hooks/useAccount';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import { useServerTime } from '../../hooks/useServerTime';
import { formatCount } from '../../utils/formatCount';
import { ActivityWeek } from './ActivityWeek';
import { BadgeDetailSheet } from './BadgeDetailSheet';
import { getEngagedStatus, getLevelStatus, getRespectfulStatus } from './badgeStatus';
import { EarnedBadgeRow } from './EarnedBadgeRow';

function describeBonus(levelSum: number, hasUnlimitedLikes: boolean): string | undefined {
  if (levelSum === 0) return undefined;
  const bonus = hasUnlimitedLikes
    ? formatCount(levelSum * DAILY_ALLOWANCES.superLikesPerEarnedLevel, 'super like')
    : formatCount(levelSum * DAILY_ALLOWANCES.likesPerEarnedLevel, 'like');
  return `+${bonus} a day`;
}

export function EarnedBadgesSection() {
  const user = useOwnUser();
  const badges = useAccountDocument('earnedBadges');
  const levels = useEarnedLevels();
  const isSubscriber = useIsSubscriber();
  const now = useServerTime();
  const { data: progress, reloadData } = useOperationQuery('getBadgeProgress', {});
  const [openType, setOpenType] = useState<EarnedBadgeType | null>(null);
  useFocusEffect(reloadData);

  const getBadge = (type: EarnedBadgeType) =>
    badges?.find((badge) => badge.type === type) ?? createUnearnedBadge(user.id, type);
  const bindRow = (type: EarnedBadgeType) => ({
    type,
    level: levels[type],
    onPress: () => setOpenType(type),
  });

  // The server records today's local date when the app opens.
  const days = listActivityWindow(user.activeDates, user.activeDates.at(-1) ?? getUtcDate(now));
  const activeDayCount = days.filter((day) => day.isActive).length;
  const revocationEndsAt = progress?.revocationEndsAt ?? 0;

  return (
    <View style={styles.section}>
      <SectionHeader
        title="Earned badges"
        detail={describeBonus(sumEarnedLevels(levels), isSubscriber)}
        detailTone="gold"
      />
      <EarnedBadgeRow
        {...bindRow('active')}
        text={`${activeDayCount} of the last ${days.length} days`}
      >
        <ActivityWeek days={days} />
      </EarnedBadgeRow>
      <EarnedBadgeRow
        {...bindRow('respectful')}
        {...getRespectfulStatus(getBadge('respectful'), { ...user, revocationEndsAt }, now)}
      />
      <EarnedBadgeRow
        {...bindRow('engaged')}
        {...(progress ? getEngagedStatus(progress.replies) : getLevelStatus(getBadge('engaged')))}
      />
      <BadgeDetailSheet badge={openType && getBadge(openType)} onClose={() => setOpenType(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
