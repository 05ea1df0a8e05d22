import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, radii } from '../config/theme';
import { useEasedValue } from '../hooks/useEasedValue';
import { AccentFill } from './AccentFill';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

type ToggleRowProps = RowContentProps & {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The whole row is the switch, so it is one touch target and one screen reader stop. */
export function ToggleRow({ value, onChange, disabled, ...contentProps }: ToggleRowProps) {
  const progress = useEasedValue(value ? 1 : 0);
  const fillStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * THUMB_TRAVEL }],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <RowContent {...contentProps}>
        <View style={styles.track}>
          <Animated.View style={[StyleSheet.absoluteFill, fillStyle]}>
            <AccentFill />
          </Animated.View>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
    overflow: 'hidden',
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginRight: THUMB_TRAVEL,
    borderRadius: radii.pill,
    backgroundColor: colors.selected,
  },
});
