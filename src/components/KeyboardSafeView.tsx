import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { spacing } from '../config/theme';

type KeyboardSafeViewProps = {
  /** The content's own bottom padding. The keyboard covers all but a small gap of it. */
  bottomInset: number;
  children: ReactNode;
};

/**
 * Must start at the top of the window. Edge-to-edge Android does not resize the window for the
 * keyboard, so both platforms use padding.
 */
export function KeyboardSafeView({ bottomInset, children }: KeyboardSafeViewProps) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={spacing.md - bottomInset}
      style={styles.container}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
});
