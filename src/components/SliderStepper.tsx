import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../config/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { moveThumb, type SliderThumb } from './SliderTrack';

type SliderStepperProps = { thumb: SliderThumb };

/** Shows a thumb's value and adjusts it exactly, without dragging. */
export function SliderStepper({ thumb }: SliderStepperProps) {
  const name = thumb.label.toLowerCase();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        variant="plain"
        size={32}
        label={`Decrease ${name}`}
        disabled={thumb.value <= thumb.min}
        onPress={() => moveThumb(thumb, thumb.value - 1)}
      />
      <AppText variant="bodyStrong" align="center" style={styles.value}>
        {thumb.valueText}
      </AppText>
      <IconButton
        icon="plus"
        variant="plain"
        size={32}
        label={`Increase ${name}`}
        disabled={thumb.value >= thumb.max}
        onPress={() => moveThumb(thumb, thumb.value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  value: { minWidth: 20, fontVariant: ['tabular-nums'] },
});
