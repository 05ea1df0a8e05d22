import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, radii, shadows, sizes, spacing } from '../config/theme';
import { useBottomInsets } from '../hooks/useBottomInsets';
import { usePorts } from '../hooks/usePorts';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { NotificationDot } from './NotificationDot';
import { Touchable } from './Touchable';

const FADE_STOPS = [0, 0.65];

interface TabCapsuleItem {
  label: string;
  icon?: IconName;
  /** Replaces `icon`, such as with a 24-point avatar. */
  customIcon?: ReactNode;
  dot?: boolean;
  selected: boolean;
  onPress: () => void;
}

type TabCapsuleProps = { items: readonly TabCapsuleItem[] };

/** Floats above the bottom safe area of its parent. */
export function TabCapsule({ items }: TabCapsuleProps) {
  const { haptics, GradientView } = usePorts();
  const { edgeInset, tabBarInset } = useBottomInsets();
  return (
    <>
      <GradientView
        colors={gradients.pageFade}
        locations={FADE_STOPS}
        direction="vertical"
        style={[styles.fade, { height: tabBarInset }]}
      />
      <View role="tablist" style={[styles.capsule, { bottom: edgeInset }]}>
        {items.map(({ label, icon, customIcon, dot, selected, onPress }) => {
          const tone = selected ? 'primary' : 'muted';
          return (
            <Touchable
              key={label}
              role="tab"
              label={dot ? `${label}, new activity` : label}
              aria-selected={selected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => {
                haptics.playLight();
                onPress();
              }}
              style={styles.tab}
            >
              <View aria-hidden style={styles.icon}>
                {customIcon ?? (icon && <Icon name={icon} size={22} tone={tone} />)}
                {dot && <NotificationDot style={styles.dot} />}
              </View>
              <AppText
                variant={selected ? 'captionStrong' : 'caption'}
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  capsule: {
    position: 'absolute',
    alignSelf: 'center',
    width: sizes.tabBarWidth,
    height: sizes.tabBarHeight,
    flexDirection: 'row',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.elevated,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.pill,
  },
  icon: { width: 28, height: 26, alignItems: 'center', justifyContent: 'center' },
  dot: { position: 'absolute', top: -1, right: -3 },
});
