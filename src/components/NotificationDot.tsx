import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes } from '../config/theme';

type NotificationDotProps = { style?: StyleProp<ViewStyle> };

/** Decorative: the enclosing control's label says what is new. */
export function NotificationDot({ style }: NotificationDotProps) {
  return <View style={[styles.dot, style]} />;
}

const styles = StyleSheet.create({
  dot: {
    width: sizes.dot,
    height: sizes.dot,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
});
