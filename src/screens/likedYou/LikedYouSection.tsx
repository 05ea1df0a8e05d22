import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { useFocusEffect } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { spacing } from '../../config/theme';
import { useLikedYouCount } from '../../hooks/plus/useLikedYouCount';
import { useLikedYouRefresh } from '../../hooks/plus/useLikedYouRefresh';
import { useIsSubscriber } from '../../hooks/useAccount';
import { useBottomInsets } from '../../hooks/useBottomInsets';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { LikerGrid } from './LikerGrid';
import { LockedLikes } from './LockedLikes';

/** Fills its parent and scrolls, with its own gutter and clearance for the tab bar. */
export function LikedYouSection() {
  const isSubscriber = useIsSubscriber();
  const { count, label, isLoaded, refusal, isFetching, reload } = useLikedYouCount();
  const { tabBarInset } = useBottomInsets();
  const refreshLikedYou = useLikedYouRefresh();
  useFocusEffect(refreshLikedYou);
  useForegroundEffect(refreshLikedYou);

  const contentStyle = [styles.content, { paddingBottom: tabBarInset }];
  if (isSubscriber) return <LikerGrid contentStyle={contentStyle} />;

  function renderLockedContent() {
    if (isLoaded) return <LockedLikes count={count} countLabel={label} />;
    if (!refusal) return <LoadingState />;
    return <ErrorState message={describeRefusal(refusal)} onRetry={reload} busy={isFetching} />;
  }

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={contentStyle}>
      {renderLockedContent()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
