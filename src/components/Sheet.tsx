import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, motion, radii, sizes, spacing } from '../config/theme';
import { useBottomInsets } from '../hooks/useBottomInsets';
import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { KeyboardSafeView } from './KeyboardSafeView';
import { Overlay } from './Overlay';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

type SheetPanelProps = {
  title: string;
  /** Requests closing. The sheet stays open until `visible` is false, so it can confirm first. */
  onClose: () => void;
  subtitle?: string;
  /** Keeps `title` as the accessible name only, for content that draws its own heading. */
  hideTitle?: boolean;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Takes the maximum height, for content whose size changes, such as search results. */
  fullHeight?: boolean;
  children: ReactNode;
};

export function Sheet({ visible, ...panelProps }: SheetPanelProps & { visible: boolean }) {
  return (
    <Overlay
      visible={visible}
      onClose={panelProps.onClose}
      label={panelProps.title}
      transition="slide"
    >
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  onClose,
  subtitle,
  hideTitle,
  footer,
  fullHeight,
  children,
}: SheetPanelProps) {
  const { top } = useSafeAreaInsets();
  const { edgeInset } = useBottomInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(dragOffset.get(), 0) }],
  }));
  const drag = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => dragOffset.set(translationY))
    .onEnd(({ translationY, velocityY }) => {
      const shouldClose = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (shouldClose) scheduleOnRN(onClose);
      // The panel always springs back, because `onClose` may leave the sheet open.
      dragOffset.set(withDelay(shouldClose ? motion.fadeMs : 0, withSpring(0, motion.spring)));
    });

  return (
    <KeyboardSafeView bottomInset={edgeInset}>
      <View style={[styles.container, { paddingTop: top + spacing.lg }]}>
        <Animated.View
          style={[styles.panel, fullHeight && styles.fill, { paddingBottom: edgeInset }, dragStyle]}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                {!hideTitle && (
                  <AppText variant="dialog" numberOfLines={3} style={styles.fill}>
                    {title}
                  </AppText>
                )}
                <IconButton icon="xmark" size={34} label="Close" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <FormScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {subtitle ? <AppText tone="secondary">{subtitle}</AppText> : null}
            {children}
          </FormScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </View>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  fill: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.lg,
  },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
});
