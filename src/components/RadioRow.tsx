import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

type RadioRowProps = Pick<RowContentProps, 'title' | 'subtitle' | 'right'> & {
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
};

export function RadioRow({ selected, onPress, role = 'radio', ...contentProps }: RadioRowProps) {
  const indicator = (
    <View style={[styles.indicator, styles[role], selected && styles.selectedIndicator]}>
      {selected && <Icon name="check" size={12} tone="onLight" />}
    </View>
  );
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.row, selected && styles.selectedRow]}
    >
      <RowContent left={indicator} {...contentProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selectedRow: { borderColor: colors.selected },
  indicator: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  radio: { borderRadius: radii.pill },
  checkbox: { borderRadius: 6 },
  selectedIndicator: { borderColor: colors.selected, backgroundColor: colors.selected },
});
