import {
  BADGE_CATEGORIES,
  IDENTITY_BADGES,
  type IdentityBadge,
} from '@daylit/domain/catalog/identityBadges';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import { usePorts } from '../hooks/usePorts';
import { useToast } from '../hooks/useToast';
import { AppText } from './AppText';
import { BadgeChip } from './BadgeChip';
import { Button } from './Button';
import { ChipRow } from './ChipRow';
import { Icon } from './Icon';
import { SectionHeader } from './SectionHeader';
import { Touchable } from './Touchable';

type IdentityBadgePickerProps = {
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
  maxCount: number;
};

export function IdentityBadgePicker({ selectedIds, onChange, maxCount }: IdentityBadgePickerProps) {
  const { haptics } = usePorts();
  const showToast = useToast();

  function toggleBadge(badgeId: string) {
    const isSelected = selectedIds.includes(badgeId);
    if (!isSelected && selectedIds.length >= maxCount) {
      showToast(`You can pick up to ${maxCount}. Remove one to add another.`);
      return;
    }
    haptics.playLight();
    onChange(isSelected ? selectedIds.filter((id) => id !== badgeId) : [...selectedIds, badgeId]);
  }

  return (
    <View style={styles.picker}>
      {BADGE_CATEGORIES.map((category) => (
        <BadgeCategory
          key={category.id}
          category={category}
          selectedIds={selectedIds}
          onToggle={toggleBadge}
        />
      ))}
    </View>
  );
}

type BadgeCategoryProps = {
  category: (typeof BADGE_CATEGORIES)[number];
  selectedIds: readonly string[];
  onToggle: (badgeId: string) => void;
};

function BadgeCategory({ category, selectedIds, onToggle }: BadgeCategoryProps) {
  const [showsMeanings, setShowsMeanings] = useState(false);
  const badges = IDENTITY_BADGES.filter((badge) => badge.category === category.id);
  const selectedBadges = badges.filter((badge) => selectedIds.includes(badge.id));
  const toggleLabel = showsMeanings ? 'Hide meanings' : 'Show meanings';
  const BadgeOption = showsMeanings ? BadgeMeaningRow : BadgeChip;

  return (
    <View style={styles.category}>
      <SectionHeader
        title={category.label}
        right={
          <Button
            variant="link"
            label={toggleLabel}
            accessibilityLabel={`${toggleLabel} of ${category.label} badges`}
            onPress={() => setShowsMeanings(!showsMeanings)}
            style={styles.meaningsToggle}
          />
        }
      />
      <ChipRow>
        {badges.map((badge) => (
          <BadgeOption
            key={badge.id}
            badge={badge}
            selected={selectedBadges.includes(badge)}
            onPress={() => onToggle(badge.id)}
          />
        ))}
      </ChipRow>
      {!showsMeanings &&
        selectedBadges.map((badge) => (
          <AppText key={badge.id} variant="small" tone="secondary">
            <AppText variant="label">{badge.label}: </AppText>
            {badge.meaning}
          </AppText>
        ))}
    </View>
  );
}

type BadgeMeaningRowProps = { badge: IdentityBadge; selected: boolean; onPress: () => void };

function BadgeMeaningRow({ badge, selected, onPress }: BadgeMeaningRowProps) {
  const tone = selected ? 'onLight' : 'primary';
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      label={`${badge.label}. ${badge.meaning}`}
      onPress={() => onPress()}
      style={[styles.meaningRow, selected && styles.selectedRow]}
    >
      <View style={styles.meaningIcon}>
        <Icon name={badge.icon} tone={tone} />
      </View>
      <View style={styles.meaningText}>
        <AppText variant="label" tone={tone}>
          {badge.label}
        </AppText>
        <AppText variant="small" tone={selected ? 'onLight' : 'secondary'}>
          {badge.meaning}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  category: { gap: spacing.xs },
  meaningsToggle: { marginRight: -spacing.md },
  meaningRow: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.control,
  },
  selectedRow: { backgroundColor: colors.selected },
  meaningIcon: { width: spacing.xxl, alignItems: 'center' },
  meaningText: { flex: 1 },
});
