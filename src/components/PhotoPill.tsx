import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import { AppText, type Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { OptionalTouchable, type OptionalTouchableProps } from './OptionalTouchable';

type PhotoPillProps = OptionalTouchableProps & {
  label: string;
  icon?: IconName;
  iconTone?: Tone;
  /** Drawn before the label, such as a freshness ring. */
  left?: ReactNode;
  size?: 'regular' | 'small';
};

export function PhotoPill({
  label,
  icon,
  iconTone,
  left,
  size = 'regular',
  ...touchableProps
}: PhotoPillProps) {
  return (
    <OptionalTouchable {...touchableProps}>
      <View style={[styles.pill, styles[size]]}>
        {left}
        {icon && <Icon name={icon} size={12} tone={iconTone} />}
        <AppText variant="captionStrong" maxFontSizeMultiplier={1.5} style={styles.label}>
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
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.photoPill,
  },
  regular: { minHeight: 30, gap: 6, paddingHorizontal: 10 },
  small: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
