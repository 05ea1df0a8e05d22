import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { sizes } from '../config/theme';
import { Touchable } from './Touchable';

export type OptionalTouchableProps = {
  onPress?: () => void;
  /** Accessible name when pressable. Defaults to the visible text. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

/** Gives a small pill a full touch target when `onPress` is set, and passes touches on otherwise. */
export function OptionalTouchable({
  onPress,
  accessibilityLabel,
  style,
  children,
}: OptionalTouchableProps & { children: ReactNode }) {
  if (!onPress) return <View style={[styles.static, style]}>{children}</View>;
  return (
    <Touchable label={accessibilityLabel} onPress={() => onPress()} style={[styles.target, style]}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  static: { maxWidth: '100%', alignItems: 'flex-start', pointerEvents: 'none' },
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
});
