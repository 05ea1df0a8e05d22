import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../config/theme';

type ChipRowProps = ViewProps & { centered?: boolean };

export function ChipRow({ centered, style, ...viewProps }: ChipRowProps) {
  return <View style={[styles.row, centered && styles.centered, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 6,
  },
  centered: { justifyContent: 'center' },
});
