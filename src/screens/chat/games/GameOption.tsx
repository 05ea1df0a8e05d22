import { StyleSheet, View } from 'react-native';
import { AppText, type Tone } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../../config/theme';
import { usePorts } from '../../../hooks/usePorts';
import type { OptionResult } from './gameText';

type GameOptionProps = Partial<OptionResult> & { text: string };

export function GameOption({ text, isHighlighted, verdict, note }: GameOptionProps) {
  const getTone = (tone: Tone): Tone => (isHighlighted ? 'onLight' : tone);
  return (
    <View style={[styles.option, isHighlighted && styles.highlighted]}>
      <View style={styles.lines}>
        <AppText variant="small" tone={getTone('primary')}>
          {text}
        </AppText>
        {note ? (
          <AppText variant="captionStrong" tone={getTone('accent')} numberOfLines={2}>
            {note}
          </AppText>
        ) : null}
      </View>
      {verdict && (
        <AppText
          variant="captionStrong"
          tone={getTone(verdict.isTrue ? 'success' : 'secondary')}
          maxFontSizeMultiplier={1.4}
        >
          {verdict.label}
        </AppText>
      )}
    </View>
  );
}

type SelectableOptionProps = {
  text: string;
  isSelected: boolean;
  isLocked?: boolean;
  onSelect: () => void;
};

export function SelectableOption({ text, isSelected, isLocked, onSelect }: SelectableOptionProps) {
  const { haptics } = usePorts();
  return (
    <Touchable
      role="radio"
      label={text}
      aria-checked={isSelected}
      busy={isLocked}
      onPress={() => {
        haptics.playLight();
        onSelect();
      }}
      style={styles.target}
    >
      <GameOption text={text} isHighlighted={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, borderRadius: radii.photo },
  option: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.photo,
    backgroundColor: colors.card,
  },
  highlighted: { backgroundColor: colors.selected },
  lines: { flex: 1 },
});
