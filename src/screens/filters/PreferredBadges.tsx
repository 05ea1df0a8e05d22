import { getIdentityBadges } from '@daylit/domain/catalog/identityBadges';
import { PROFILE_LIMITS } from '@daylit/domain/limits/profile';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BadgeChip } from '../../components/BadgeChip';
import { Button } from '../../components/Button';
import { ChipRow } from '../../components/ChipRow';
import { IdentityBadgePicker } from '../../components/IdentityBadgePicker';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../config/theme';

const TITLE = 'Preferred badges';

type PreferredBadgesProps = {
  badgeIds: readonly string[];
  /** True under hard filters. */
  isRequired: boolean;
  onChange: (badgeIds: string[]) => void;
};

export function PreferredBadges({ badgeIds, isRequired, onChange }: PreferredBadgesProps) {
  const [isPicking, setIsPicking] = useState(false);
  const closePicker = () => setIsPicking(false);
  const effectText = isRequired
    ? 'People need at least one of these.'
    : 'Any one of these ranks higher.';

  return (
    <Panel style={styles.panel}>
      <ListRow
        icon="tags"
        title={TITLE}
        subtitle={badgeIds.length > 0 ? effectText : 'Pick what you hope to find in someone.'}
        onPress={() => setIsPicking(true)}
      />
      {badgeIds.length > 0 && (
        <ChipRow style={styles.chips}>
          {getIdentityBadges(badgeIds).map((badge) => (
            <BadgeChip key={badge.id} badge={badge} size="small" selected />
          ))}
        </ChipRow>
      )}
      <Sheet
        visible={isPicking}
        onClose={closePicker}
        title={TITLE}
        footer={<Button label="Done" onPress={closePicker} />}
      >
        <IdentityBadgePicker
          selectedIds={badgeIds}
          onChange={onChange}
          maxCount={PROFILE_LIMITS.maxPreferredBadges}
        />
      </Sheet>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.xs },
  chips: { paddingBottom: spacing.md },
});
