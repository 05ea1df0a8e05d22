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
  step?: number;
  onChange: (value: [number, number]) => void;
  formatValue?: (value: number) => string;
};

export function RangeSlider({
  label,
  lowerLabel,
  upperLabel,
  value: [lower, upper],
  min,
  max,
  step = 1,
  onChange,
  formatValue = String,
}: RangeSliderProps) {
  const lowerThumb: SliderThumb = {
    label: lowerLabel,
    value: lower,
    valueText: formatValue(lower),
    min,
    max: upper,
    onChange: (value) => onChange([value, upper]),
  };
  const upperThumb: SliderThumb = {
    label: upperLabel,
    value: upper,
    valueText: formatValue(upper),
    min: lower,
    max,
    onChange: (value) => onChange([lower, value]),
  };
  return (
    <View>
      <AppText variant="bodyStrong">{label}</AppText>
      <View style={styles.steppers}>
        <SliderStepper thumb={lowerThumb} step={step} />
        <AppText variant="small" tone="secondary">
          to
        </AppText>
        <SliderStepper thumb={upperThumb} step={step} />
      </View>
      <SliderTrack scale={{ min, max, step }} thumbs={[lowerThumb, upperThumb]} />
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
