import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { motion } from '../config/theme';

type TouchableProps = Omit<PressableProps, 'style'> & {
  /** Accessible name. Defaults to the text of the children. */
  label?: string;
  /** Ignores presses like `disabled`, but is not dimmed. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Touchable({
  label,
  role = 'button',
  busy,
  disabled,
  style,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: motion.pressedOpacity },
  disabled: { opacity: motion.disabledOpacity },
});
