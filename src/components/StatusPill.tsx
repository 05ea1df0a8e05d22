import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../config/theme';
import { AppText, getToneColor, type Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { OptionalTouchable, type OptionalTouchableProps } from './OptionalTouchable';

type StatusPillProps = OptionalTouchableProps & {
  label: string;
  icon?: IconName;
  /** Colour of the icon or spinner. */
  tone?: Tone;
  busy?: boolean;
};

export function StatusPill({
  label,
  icon,
  tone = 'primary',
  busy,
  ...touchableProps
}: StatusPillProps) {
  return (
    <OptionalTouchable {...touchableProps}>
      <View style={styles.pill}>
        {busy && <ActivityIndicator aria-hidden color={getToneColor(tone)} />}
        {!busy && icon && <Icon name={icon} size={14} tone={tone} />}
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
      </View>
    </OptionalTouchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.dialog,
    backgroundColor: colors.elevated,
    boxShadow: shadows.floating,
  },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
