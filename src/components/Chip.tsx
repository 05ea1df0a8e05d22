import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  icon?: IconName;
  selected?: boolean;
  /** Without it the chip is static. */
  onPress?: () => void;
  /** Defaults to `checkbox` when `selected` is given and to `button` otherwise. */
  role?: 'button' | 'checkbox' | 'radio';
  size?: 'regular' | 'small';
  disabled?: boolean;
};

export function Chip({
  label,
  icon,
  selected,
  onPress,
  role = selected === undefined ? 'button' : 'checkbox',
  size = 'regular',
  disabled,
}: ChipProps) {
  const tone = selected ? 'onLight' : 'primary';
  const isSmall = size === 'small';
  const pill = (
    <View style={[styles.pill, styles[size], selected && styles.selected]}>
      {icon && <Icon name={icon} size={isSmall ? 11 : 13} tone={tone} />}
      <AppText variant={isSmall ? 'captionStrong' : 'label'} tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.control,
  },
  regular: { minHeight: 40, gap: spacing.sm, paddingHorizontal: spacing.lg },
  small: { minHeight: 30, gap: 6, paddingHorizontal: spacing.md },
  selected: { backgroundColor: colors.selected },
  label: { flexShrink: 1 },
});
