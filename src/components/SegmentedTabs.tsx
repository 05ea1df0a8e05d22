import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, radii, sizes, spacing } from '../config/theme';
import { useEasedValue } from '../hooks/useEasedValue';
import { usePorts } from '../hooks/usePorts';
import { AppText } from './AppText';
import { NotificationDot } from './NotificationDot';
import { Touchable } from './Touchable';

type SegmentedTabsProps<Value extends string> = {
  options: readonly { value: Value; label: string; dot?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>) {
  const { haptics } = usePorts();
  const widthPercent = 100 / options.length;
  const leftPercent = useEasedValue(
    options.findIndex((option) => option.value === value) * widthPercent,
  );
  const indicatorStyle = useAnimatedStyle(() => ({ left: `${leftPercent.get()}%` }));

  function selectTab(nextValue: Value) {
    haptics.playLight();
    onChange(nextValue);
  }

  return (
    <View role="tablist" style={styles.track}>
      <Animated.View style={[styles.indicator, { width: `${widthPercent}%` }, indicatorStyle]}>
        <View style={styles.indicatorFill} />
      </Animated.View>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          label={option.dot ? `${option.label}, new activity` : option.label}
          aria-selected={option.value === value}
          onPress={() => selectTab(option.value)}
          style={styles.tab}
        >
          <AppText
            variant="label"
            tone={option.value === value ? 'onLight' : 'primary'}
            align="center"
            style={styles.label}
          >
            {option.label}
          </AppText>
          {option.dot && <NotificationDot />}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.control },
  indicator: { position: 'absolute', top: 0, bottom: 0, padding: spacing.xs },
  indicatorFill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.selected },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
