import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, sizes, spacing } from '../config/theme';
import { AccentFill } from './AccentFill';
import { AppText, getToneColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.transparent, tone: 'onLight' },
  secondary: { backgroundColor: colors.control, tone: 'primary' },
  gold: { backgroundColor: colors.gold, tone: 'onLight' },
  white: { backgroundColor: colors.selected, tone: 'onLight' },
  danger: { backgroundColor: colors.dangerTint, tone: 'danger' },
  link: { backgroundColor: colors.transparent, tone: 'accent' },
} as const;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** Defaults to `small` for links and to `large` otherwise. */
  size?: 'large' | 'medium' | 'small';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Accessible name, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = variant === 'link' ? 'small' : 'large',
  icon,
  busy,
  disabled,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { backgroundColor, tone } = VARIANTS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      busy={busy}
      disabled={disabled}
      style={[styles.button, styles[size], { backgroundColor }, style]}
    >
      {variant === 'primary' && <AccentFill />}
      <View style={[styles.content, busy && styles.hidden]}>
        {icon && <Icon name={icon} size={isSmall ? 14 : 17} tone={tone} />}
        <AppText
          variant={isSmall ? 'label' : 'button'}
          tone={tone}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {busy && (
        <ActivityIndicator aria-hidden color={getToneColor(tone)} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: sizes.button / 2,
    overflow: 'hidden',
  },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.xl },
  medium: { minHeight: sizes.buttonMedium, paddingHorizontal: spacing.lg },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
