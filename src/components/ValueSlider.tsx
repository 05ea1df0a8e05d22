import { StyleSheet, View } from 'react-native';
import { spacing } from '../config/theme';
import { AppText } from './AppText';
import { SliderStepper } from './SliderStepper';
import { SliderTrack } from './SliderTrack';

type ValueSliderProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  formatValue: (value: number) => string;
};

export function ValueSlider({ label, value, min, max, onChange, formatValue }: ValueSliderProps) {
  const thumb = { label, value, valueText: formatValue(value), min, max, onChange };
  return (
    <View>
      <View style={styles.header}>
        <AppText variant="bodyStrong">{label}</AppText>
        <SliderStepper thumb={thumb} />
      </View>
      <SliderTrack scale={{ min, max }} thumbs={[thumb]} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
