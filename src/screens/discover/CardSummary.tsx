import type { MemberCard } from '@daylit/domain/contract/cards';
import { compact } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BadgeChip } from '../../components/BadgeChip';
import { ChipRow } from '../../components/ChipRow';
import { EarnedBadgeIcons } from '../../components/EarnedBadgeIcons';
import { Icon } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { PhotoPill } from '../../components/PhotoPill';
import { gradients, spacing } from '../../config/theme';
import { useCardComparison } from '../../hooks/discover/useCardComparison';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { usePorts } from '../../hooks/usePorts';
import { describeSharedBadgeCount, describeUnmetPreferences } from './cardText';

const SCRIM_STOPS = [0, 0.35, 1];
/** Below this height, all five chips would cover the face. */
const COMPACT_HEIGHT = 660;
const COMPACT_BADGE_COUNT = 2;

type CardSummaryProps = {
  card: MemberCard;
  /** The profile lists the badges itself, below the photo. */
  variant?: 'deck' | 'profile';
};

export const CardSummary = memo(function CardSummary({ card, variant = 'deck' }: CardSummaryProps) {
  const { GradientView } = usePorts();
  const { isOwnCard, sharedBadges, orderedBadges, unmetPreferences } = useCardComparison(card);
  const isCompact = useIsCompactHeight(COMPACT_HEIGHT);
  const hasLabels = card.superLikedYou || unmetPreferences.length > 0;
  const compactBadgeCount = hasLabels ? 0 : COMPACT_BADGE_COUNT;
  const shownBadges = isCompact ? orderedBadges.slice(0, compactBadgeCount) : orderedBadges;
  const labelSize = isCompact ? 'small' : 'regular';
  const isInDeck = variant === 'deck';
  const details = compact([
    card.isVisiting && 'Visiting',
    isOwnCard ? 'People see only how far away you are' : `${card.distanceKm} km away`,
    sharedBadges.length > 0 && describeSharedBadgeCount(sharedBadges.length),
  ]);

  return (
    <GradientView
      colors={gradients.photoScrim}
      locations={SCRIM_STOPS}
      direction="vertical"
      style={styles.summary}
    >
      <ChipRow>
        {card.superLikedYou && (
          <PhotoPill size={labelSize} icon="star" iconTone="superLike" label="Super liked you" />
        )}
        {isInDeck && unmetPreferences.length > 0 && (
          <PhotoPill
            size={labelSize}
            icon="sliders"
            label={describeUnmetPreferences(unmetPreferences)}
          />
        )}
      </ChipRow>
      <View style={styles.row}>
        <AppText variant="title" numberOfLines={isInDeck ? 1 : 3} style={styles.shrinking}>
          {card.name}
        </AppText>
        <AppText variant="title" role={undefined} style={styles.age}>
          {card.age}
        </AppText>
        <EarnedBadgeIcons levels={card.earnedLevels} size={isCompact ? 14 : 18} />
        {isInDeck && (
          <View style={styles.profileHint}>
            <IconDisc icon="chevron-up" size={isCompact ? 28 : 36} />
          </View>
        )}
      </View>
      <View style={styles.detailRow}>
        <Icon name={card.isVisiting ? 'plane' : 'location-dot'} size={12} tone="secondary" />
        <AppText
          variant={isCompact ? 'caption' : 'small'}
          tone="secondary"
          maxFontSizeMultiplier={1.5}
          style={styles.shrinking}
        >
          {details.join(' · ')}
        </AppText>
      </View>
      {isInDeck && shownBadges.length > 0 && (
        <ChipRow style={styles.badges}>
          {shownBadges.map((badge) => (
            <BadgeChip
              key={badge.id}
              badge={badge}
              size="small"
              selected={sharedBadges.includes(badge)}
            />
          ))}
        </ChipRow>
      )}
    </GradientView>
  );
});

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, padding: spacing.lg, paddingTop: spacing.xxxl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  detailRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinking: { flexShrink: 1 },
  age: { fontWeight: '400' },
  profileHint: { marginLeft: 'auto' },
  badges: { marginTop: 6 },
});
