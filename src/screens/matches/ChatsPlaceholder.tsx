import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { OfflineState } from '../../components/OfflineState';
import { Skeleton } from '../../components/Skeleton';
import { radii, sizes, spacing } from '../../config/theme';
import { useIsOnline } from '../../hooks/useIsOnline';

const SKELETON_ROW_COUNT = 5;

type ChatsPlaceholderProps = {
  isLoading: boolean;
  hasNewMatches: boolean;
  onOpenDiscover: () => void;
};

export function ChatsPlaceholder({
  isLoading,
  hasNewMatches,
  onOpenDiscover,
}: ChatsPlaceholderProps) {
  const isOnline = useIsOnline();

  if (isLoading && !isOnline) {
    return <OfflineState text="Your matches load when you reconnect." />;
  }
  if (isLoading) return <ChatsSkeleton />;
  if (hasNewMatches) {
    return (
      <EmptyState
        icon="comments"
        title="Say hello"
        text="Tap a match to start. There are prompts and games if you’re stuck for words."
      />
    );
  }
  return (
    <EmptyState
      icon="heart"
      title="No matches yet"
      text="When you and someone like each other, you can chat here."
      actions={[{ label: 'See who’s nearby', onPress: onOpenDiscover }]}
    />
  );
}

function ChatsSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading your matches" style={styles.rows}>
      {range(SKELETON_ROW_COUNT).map((index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={sizes.avatar} height={sizes.avatar} radius={radii.pill} />
          <View style={styles.lines}>
            <Skeleton width="40%" height={spacing.lg} />
            <Skeleton width="85%" height={spacing.md} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
