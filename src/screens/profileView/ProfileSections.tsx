import type { MemberCard } from '@daylit/domain/contract/cards';
import { EARNED_BADGE_TYPES } from '@daylit/domain/model/earnedBadges';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { SectionHeader } from '../../components/SectionHeader';
import { EARNED_BADGE_DISPLAY } from '../../config/earnedBadgeDisplay';
import { spacing } from '../../config/theme';
import { useCardComparison } from '../../hooks/discover/useCardComparison';
import { useOwnUser } from '../../hooks/useAccount';
import { listRankingReasons } from './rankingReasons';

type CardProps = { card: MemberCard };

export function BioSection({ card }: CardProps) {
  if (card.bio === '') return null;
  return (
    <View style={styles.section}>
      <SectionHeader title="About" />
      <AppText>{card.bio}</AppText>
    </View>
  );
}

export function IdentityBadgeSection({ card }: CardProps) {
  const { sharedBadges, orderedBadges } = useCardComparison(card);
  return (
    <RowSection title="Badges">
      {orderedBadges.map((badge) => {
        const isShared = sharedBadges.includes(badge);
        return (
          <ListRow
            key={badge.id}
            left={<IconDisc icon={badge.icon} size={36} variant={isShared ? 'white' : 'neutral'} />}
            title={badge.label}
            subtitle={badge.meaning}
            right={
              isShared && (
                <AppText variant="captionStrong" tone="accent">
                  You too
                </AppText>
              )
            }
          />
        );
      })}
    </RowSection>
  );
}

export function EarnedLevelSection({ card }: CardProps) {
  return (
    <RowSection title="Earned badges">
      {EARNED_BADGE_TYPES.filter((type) => card.earnedLevels[type] > 0).map((type) => {
        const { icon, label, meaning } = EARNED_BADGE_DISPLAY[type];
        const title = `${label} · Level ${card.earnedLevels[type]}`;
        return <ListRow key={type} icon={icon} iconTone="gold" title={title} subtitle={meaning} />;
      })}
    </RowSection>
  );
}

export function RankingReasonSection({ card }: CardProps) {
  const reasons = listRankingReasons(useOwnUser(), card);
  return (
    <RowSection title={`Why you’re seeing ${card.name}`}>
      {reasons.map(({ icon, title, detail, isFavorable }) => (
        <ListRow
          key={title}
          icon={icon}
          iconTone={isFavorable ? 'accent' : 'muted'}
          title={title}
          subtitle={detail}
        />
      ))}
    </RowSection>
  );
}

function RowSection({ title, children }: { title: string; children: ReactNode[] }) {
  if (children.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      <Panel divided>{children}</Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
