import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../config/theme';
import { AccentFill } from './AccentFill';
import { getToneColor, type Tone } from './AppText';
import { Glow } from './Glow';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  neutral: { backgroundColor: colors.control, tone: 'primary' },
  photo: { backgroundColor: colors.photoPill, tone: 'primary' },
  plain: { backgroundColor: colors.transparent, tone: 'primary' },
  primary: { backgroundColor: colors.accent, tone: 'onLight' },
  gold: { backgroundColor: colors.gold, tone: 'onLight' },
  white: { backgroundColor: colors.selected, tone: 'onLight' },
} as const;

export type IconDiscProps = {
  icon: IconName;
  /** Diameter in points. */
  size?: number;
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  glow?: boolean;
};

export function IconDisc({
  icon,
  size = sizes.touchTarget,
  variant = 'neutral',
  tone = VARIANTS[variant].tone,
  glow,
}: IconDiscProps) {
  const { backgroundColor } = VARIANTS[variant];
  const glowColor = tone === 'onLight' ? backgroundColor : getToneColor(tone);
  return (
    <View style={{ width: size, height: size }}>
      {glow && <Glow color={glowColor} intensity={0.5} spread={size * 0.55} />}
      <View
        style={[styles.disc, { backgroundColor }, glow && variant === 'neutral' && styles.opaque]}
      >
        {variant === 'primary' && <AccentFill />}
        <View>
          <Icon name={icon} size={Math.round(size * 0.4)} tone={tone} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  // A translucent disc would let the glow wash out the icon.
  opaque: { borderWidth: 1, borderColor: colors.cardBorder, backgroundColor: colors.elevated },
});
