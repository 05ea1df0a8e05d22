import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsSubscriber } from '../../hooks/useAccount';
import { useBottomInsets } from '../../hooks/useBottomInsets';
import { LikerGrid } from './LikerGrid';
import { LockedLikes } from './LockedLikes';

/** Fills its parent and scrolls, with its own gutter and clearance for the tab bar. */
export function LikedYouSection() {
  const isSubscriber = useIsSubscriber();
  const { tabBarInset } = useBottomInsets();
  const contentStyle = [styles.content, { paddingBottom: tabBarInset }];
  if (isSubscriber) return <LikerGrid contentStyle={contentStyle} />;
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={contentStyle}>
      <LockedLikes />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
