import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes } from '../config/theme';
import { IconDisc, type IconDiscProps } from './IconDisc';
import { NotificationDot } from './NotificationDot';
import { Touchable } from './Touchable';

type IconButtonProps = IconDiscProps & {
  label: string;
  onPress: () => void;
  dot?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The touch target stays at least `sizes.touchTarget` wide when `size` is smaller. */
export function IconButton({
  label,
  onPress,
  dot,
  disabled,
  style,
  size = 40,
  ...discProps
}: IconButtonProps) {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.target, style]}
    >
      <IconDisc size={size} {...discProps} />
      {dot && <NotificationDot style={styles.dot} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  dot: { position: 'absolute', top: 3, right: 3 },
});
