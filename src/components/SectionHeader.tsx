import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../config/theme';
import { AppText, type Tone } from './AppText';

type SectionHeaderProps = {
  title: string;
  /** Short trailing text, such as a count. */
  detail?: string;
  detailTone?: Tone;
  right?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function SectionHeader({
  title,
  detail,
  detailTone = 'secondary',
  right,
  style,
}: SectionHeaderProps) {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="header" style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="small" tone={detailTone}>
          {detail}
        </AppText>
      ) : null}
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  title: { flexGrow: 1, flexShrink: 1 },
});
