import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../config/theme';
import { useBottomInsets } from '../hooks/useBottomInsets';
import { FormScrollView, type FormScrollViewProps } from './FormScrollView';
import { Glow } from './Glow';
import { KeyboardSafeView } from './KeyboardSafeView';

type ScreenProps = {
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  scroll?: boolean;
  scrollProps?: FormScrollViewProps;
  /** Applies the horizontal gutter to the content. */
  padded?: boolean;
  clearTabBar?: boolean;
  /** Extends the content to the bottom edge, for a list that applies `useBottomInsets` itself. */
  bleedBottom?: boolean;
  background?: 'page' | 'purchase';
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Screen({
  header,
  footer,
  scroll,
  scrollProps,
  padded = true,
  clearTabBar,
  bleedBottom,
  background = 'page',
  contentStyle,
  children,
}: ScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  const { edgeInset, tabBarInset } = useBottomInsets();
  const bottomInset = clearTabBar ? tabBarInset : edgeInset;
  const contentInset = footer || bleedBottom ? 0 : bottomInset;
  const contentStyles = [
    padded && styles.gutter,
    { paddingBottom: contentInset + (scroll ? spacing.lg : 0) },
    contentStyle,
  ];

  return (
    <View style={[styles.screen, styles[background], { paddingLeft: left, paddingRight: right }]}>
      {background === 'purchase' && (
        <View style={styles.glowBounds}>
          <View style={styles.glowSource}>
            <Glow color={colors.accentWarm} intensity={0.5} spread={220} />
            <Glow color={colors.gold} intensity={0.28} />
          </View>
        </View>
      )}
      <KeyboardSafeView bottomInset={bottomInset}>
        <View style={{ paddingTop: top }}>{header}</View>
        {scroll ? (
          <FormScrollView
            style={styles.fill}
            contentContainerStyle={[styles.scrollContent, contentStyles]}
            {...scrollProps}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.fill, contentStyles]}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, styles.gutter, { paddingBottom: bottomInset }]}>
            {footer}
          </View>
        ) : null}
      </KeyboardSafeView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  page: { backgroundColor: colors.page },
  purchase: { backgroundColor: colors.purchasePage },
  glowBounds: { position: 'absolute', inset: 0, overflow: 'hidden' },
  glowSource: { height: 420, marginTop: -200, marginHorizontal: -60 },
  fill: { flex: 1 },
  gutter: { paddingHorizontal: spacing.gutter },
  scrollContent: { flexGrow: 1 },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
