import { PROFILE_LIMITS } from '@daylit/domain/limits/profile';
import type { SoftPreferences } from '@daylit/domain/model/user';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../config/theme';
import { Panel } from './Panel';
import { RangeSlider } from './RangeSlider';
import { ValueSlider } from './ValueSlider';

type SliderPreferences = Pick<SoftPreferences, 'ageMin' | 'ageMax' | 'distanceKm'>;

type PreferenceSlidersProps<Value> = {
  value: Value;
  /** Receives `value` with its other fields preserved. */
  onChange: (value: Value) => void;
};

export function PreferenceSliders<Value extends SliderPreferences>({
  value,
  onChange,
}: PreferenceSlidersProps<Value>) {
  return (
    <View style={styles.sliders}>
      <Panel>
        <RangeSlider
          label="Age range"
          lowerLabel="Minimum age"
          upperLabel="Maximum age"
          value={[value.ageMin, value.ageMax]}
          min={PROFILE_LIMITS.minAge}
          max={PROFILE_LIMITS.maxAge}
          onChange={([ageMin, ageMax]) => onChange({ ...value, ageMin, ageMax })}
        />
      </Panel>
      <Panel>
        <ValueSlider
          label="Distance"
          value={value.distanceKm}
          min={PROFILE_LIMITS.minDistanceKm}
          max={PROFILE_LIMITS.maxDistanceKm}
          formatValue={(distanceKm) => `${distanceKm} km`}
          onChange={(distanceKm) => onChange({ ...value, distanceKm })}
        />
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  sliders: { gap: spacing.md },
});
