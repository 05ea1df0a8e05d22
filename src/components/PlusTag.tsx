import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { OptionalTouchable, type OptionalTouchableProps } from './OptionalTouchable';

type PlusTagProps = OptionalTouchableProps & {
  size?: 'small' | 'large';
  label?: string;
};

export function PlusTag({
  size = 'small',
  label = size === 'small' ? 'Plus' : 'Daylit Plus',
  ...touchableProps
}: PlusTagProps) {
  const isSmall = size === 'small';
  return (
    <OptionalTouchable {...touchableProps}>
      <View style={[styles.tag, styles[size]]}>
        <Icon name="crown" size={isSmall ? 10 : 13} tone="gold" />
        <AppText
          variant={isSmall ? 'captionStrong' : 'label'}
          tone="gold"
          maxFontSizeMultiplier={1.5}
        >
          {label}
        </AppText>
      </View>
    </OptionalTouchable>
  );
}

const styles = StyleSheet.create({
  tag: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.pill },
  small: {
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.goldTint,
  },
  large: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.gold,
    backgroundColor: colors.photoPill,
  },
});
