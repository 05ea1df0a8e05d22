import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../config/theme';
import { Button, type ButtonProps } from './Button';

type ButtonStackProps = {
  /** The first action defaults to the primary variant, the others to secondary. */
  actions: readonly ButtonProps[];
  style?: StyleProp<ViewStyle>;
};

export function ButtonStack({ actions, style }: ButtonStackProps) {
  if (actions.length === 0) return null;
  return (
    <View style={[styles.stack, style]}>
      {actions.map((action, index) => (
        <Button
          key={action.label}
          variant={index === 0 ? 'primary' : 'secondary'}
          size="medium"
          {...action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
});
