import { EARNED_BADGE_TYPES, type EarnedLevels } from '@daylit/domain/model/earnedBadges';
import { StyleSheet, View } from 'react-native';
import { EARNED_BADGE_DISPLAY } from '../config/earnedBadgeDisplay';
import { spacing } from '../config/theme';
import { Icon } from './Icon';

type EarnedBadgeIconsProps = { levels: EarnedLevels; size?: number };

export function EarnedBadgeIcons({ levels, size }: EarnedBadgeIconsProps) {
  const badges = EARNED_BADGE_TYPES.filter((type) => levels[type] > 0).map(
    (type) => EARNED_BADGE_DISPLAY[type],
  );
  if (badges.length === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`Earned badges: ${badges.map(({ label }) => label).join(', ')}`}
      style={styles.row}
    >
      {badges.map(({ icon }) => (
        <Icon key={icon} name={icon} size={size} tone="gold" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
