import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type ScreenHeaderProps = {
  title?: string;
  /** Uses the large title of a tab's root screen. */
  large?: boolean;
  /** Shows a back button at the start. */
  onBack?: () => void;
  /** Shows a close button at the end. */
  onClose?: () => void;
  right?: ReactNode;
  /** Custom content in the title's position, such as a progress bar. */
  children?: ReactNode;
};

export function ScreenHeader({
  title,
  large,
  onBack,
  onClose,
  right,
  children,
}: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton icon="chevron-left" label="Back" onPress={onBack} style={styles.edgeButton} />
      )}
      <View style={styles.title}>
        {title ? (
          <AppText
            role="heading"
            variant={large ? 'title' : 'header'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </AppText>
        ) : null}
        {children}
      </View>
      {right ? <View style={styles.right}>{right}</View> : null}
      {onClose && (
        <IconButton icon="xmark" label="Close" onPress={onClose} style={styles.edgeButton} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  // Aligns the visible disc, which is smaller than its touch target, with the gutter.
  edgeButton: { marginHorizontal: -2 },
  title: { flex: 1 },
  right: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
