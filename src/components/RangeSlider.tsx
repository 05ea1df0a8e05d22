import { StyleSheet, View } from 'react-native';
import { spacing } from '../config/theme';
import { AppText } from './AppText';
import { SliderStepper } from './SliderStepper';
import { SliderTrack, type SliderThumb } from './SliderTrack';

type RangeSliderProps = {
  label: string;
  /** Accessible names of the two thumbs, such as "Minimum age". */
  lowerLabel: string;
  upperLabel: string;
  value: readonly [number, number];
  min: number;
  max: number;
  onChange: (value: [number, number]) => void;
};

export function RangeSlider({
  label,
  lowerLabel,
  upperLabel,
  value: [lower, upper],
  min,
  max,
  onChange,
}: RangeSliderProps) {
  const lowerThumb: SliderThumb = {
    label: lowerLabel,
    value: lower,
    valueText: String(lower),
    min,
    max: upper,
    onChange: (value) => onChange([value, upper]),
  };
  const upperThumb: SliderThumb = {
    label: upperLabel,
    value: upper,
    valueText: String(upper),
    min: lower,
    max,
    onChange: (value) => onChange([lower, value]),
  };
  return (
    <View>
      <AppText variant="bodyStrong">{label}</AppText>
      <View style={styles.steppers}>
        <SliderStepper thumb={lowerThumb} />
        <AppText variant="small" tone="secondary">
          to
        </AppText>
        <SliderStepper thumb={upperThumb} />
      </View>
      <SliderTrack scale={{ min, max }} thumbs={[lowerThumb, upperThumb]} />
    </View>
  );
}

const styles = StyleSheet.create({
  steppers: {
    marginTop: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
