import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

const TONES = {
  info: { backgroundColor: colors.card, iconTone: 'secondary', defaultIcon: 'circle-info' },
  accent: { backgroundColor: colors.accentTint, iconTone: 'accent', defaultIcon: 'circle-info' },
  gold: { backgroundColor: colors.goldTint, iconTone: 'gold', defaultIcon: 'crown' },
  success: {
    backgroundColor: colors.successTint,
    iconTone: 'success',
    defaultIcon: 'circle-check',
  },
  error: {
    backgroundColor: colors.dangerTint,
    iconTone: 'danger',
    defaultIcon: 'circle-exclamation',
  },
} as const;

type BannerProps = {
  text: string;
  title?: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
};

export function Banner({ text, title, icon, tone = 'info', action, style }: BannerProps) {
  const { backgroundColor, iconTone, defaultIcon } = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? text : null);
  return (
    <View style={[styles.banner, { backgroundColor }, style]}>
      <View style={[styles.notice, Boolean(title) && styles.fullWidth]}>
        <Icon name={icon ?? defaultIcon} tone={iconTone} />
        <View role={isError ? 'alert' : undefined} style={styles.text}>
          {title ? <AppText variant="label">{title}</AppText> : null}
          <AppText variant="small" tone={title ? 'secondary' : 'primary'}>
            {text}
          </AppText>
        </View>
      </View>
      {action && <Button variant="secondary" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  notice: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
  },
  // Wraps the action onto a row of its own.
  fullWidth: { flexBasis: '100%' },
  text: { flex: 1 },
});
