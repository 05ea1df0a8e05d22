import { Text, type TextProps } from 'react-native';
import { colors, typography } from '../config/theme';

const TONE_COLORS = {
  primary: colors.text,
  secondary: colors.textSecondary,
  muted: colors.textMuted,
  onLight: colors.textOnLight,
  accent: colors.accent,
  gold: colors.gold,
  success: colors.success,
  danger: colors.dangerText,
  superLike: colors.superLike,
  boost: colors.boost,
};

export type Tone = keyof typeof TONE_COLORS;

type TextVariant = keyof typeof typography;

const HEADING_VARIANTS: readonly TextVariant[] = ['hero', 'title', 'dialog'];

export function getToneColor(tone: Tone): string {
  return TONE_COLORS[tone];
}

type AppTextProps = TextProps & {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
};

export function AppText({
  variant = 'body',
  tone = 'primary',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const isHeading = HEADING_VARIANTS.includes(variant);
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      // Headings scale less than body text, as they do in both systems' own type ramps.
      maxFontSizeMultiplier={isHeading ? 1.6 : 2}
      style={[typography[variant], { color: getToneColor(tone), textAlign: align }, style]}
      {...textProps}
    />
  );
}
