import type { EarnedBadgeType } from '@daylit/domain/model/earnedBadges';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { EARNED_BADGE_DISPLAY } from '../../config/earnedBadgeDisplay';
import { spacing } from '../../config/theme';

type EarnedBadgeRowProps = {
  type: EarnedBadgeType;
  level: number;
  text: string;
  /** Shows a progress bar. */
  fraction?: number;
  onPress: () => void;
  children?: ReactNode;
};

export function EarnedBadgeRow({
  type,
  level,
  text,
  fraction,
  onPress,
  children,
}: EarnedBadgeRowProps) {
  const { icon, label } = EARNED_BADGE_DISPLAY[type];
  const title = level > 0 ? `${label} · Level ${level}` : label;
  return (
    <Touchable label={`${title}. ${text}`} onPress={onPress}>
      <Panel style={styles.panel}>
        <ListRow
          icon={icon}
          iconTone={level > 0 ? 'gold' : 'muted'}
          title={title}
          subtitle={text}
          chevron
        />
        {fraction !== undefined && <ProgressBar fraction={fraction} label={text} />}
        {children}
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: spacing.xs },
});
