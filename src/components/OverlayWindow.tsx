import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

type OverlayWindowProps = {
  label: string;
  /** Hides the window from screen readers while a later overlay covers it. */
  isCovered: boolean;
  onClose: () => void;
  children: ReactNode;
};

/**
 * Draws `children` above the app and above earlier windows, without leaving the React tree.
 *
 * On iOS a `Modal` is a presented view controller, and UIKit refuses to present one while a sibling
 * is shown or being dismissed. `FullWindowOverlay` is a plain subview of the window, so any number
 * can stack. Android's dialogs stack already and receive the back button.
 */
export function OverlayWindow({ label, isCovered, onClose, children }: OverlayWindowProps) {
  // A keyboard that belongs to the covered content would hide the overlay.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  const content = <GestureHandlerRootView style={styles.fill}>{children}</GestureHandlerRootView>;
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!isCovered}>
        <View
          role="dialog"
          aria-hidden={isCovered}
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={styles.fill}
        >
          {content}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-hidden={isCovered}
      aria-label={label}
      onRequestClose={() => onClose()}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
});
