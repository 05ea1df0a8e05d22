import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import type { MemberCard } from '@daylit/domain/contract/cards';
import type { SwipeKind } from '@daylit/domain/model/matching';
import { useState } from 'react';
import { FlatList, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { spacing } from '../../config/theme';
import { useSwipe } from '../../hooks/discover/useSwipe';
import { useLikers } from '../../hooks/plus/useLikers';
import { BoostSheet } from '../boost/BoostSheet';
import { LikerTile } from './LikerTile';

const COLUMN_COUNT = 2;
/** The next tile moves under the finger, so a double tap must not answer it too. */
const ANSWER_COOLDOWN_MS = 400;

type LikerGridProps = { contentStyle: StyleProp<ViewStyle> };

export function LikerGrid({ contentStyle }: LikerGridProps) {
  const { cards, refusal, isComplete, isFetching, loadNextPage, reloadPages } = useLikers();
  const swipeCard = useSwipe();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [isBoostSheetOpen, setIsBoostSheetOpen] = useState(false);
  const [isCoolingDown, setIsCoolingDown] = useState(false);
  const cardCount = cards.length;
  const retryLoading = () => void reloadPages();

  function answerLike(card: MemberCard, kind: SwipeKind) {
    if (!swipeCard(card, kind)) return;
    setIsCoolingDown(true);
    setTimeout(() => setIsCoolingDown(false), ANSWER_COOLDOWN_MS);
  }

  function refreshGrid() {
    setIsRefreshing(true);
    void reloadPages().finally(() => setIsRefreshing(false));
  }

  function renderEmptyState() {
    if (refusal) {
      return (
        <ErrorState message={describeRefusal(refusal)} onRetry={retryLoading} busy={isFetching} />
      );
    }
    if (!isComplete) return <LoadingState />;
    return (
      <EmptyState
        icon="heart"
        title="No new likes yet"
        text="When someone likes you, they show up here first. A boost helps more people find you."
        actions={[{ label: 'Try a boost', icon: 'bolt', onPress: () => setIsBoostSheetOpen(true) }]}
      />
    );
  }

  function renderFooter() {
    if (!refusal) return isComplete ? null : <LoadingState />;
    const action = { label: 'Try again', onPress: retryLoading, busy: isFetching };
    return <Banner tone="error" text={describeRefusal(refusal)} action={action} />;
  }

  return (
    <>
      <FlatList
        data={cards}
        numColumns={COLUMN_COUNT}
        keyExtractor={(card) => card.id}
        renderItem={({ item, index }) => (
          <>
            <LikerTile card={item} onSwipe={(kind) => answerLike(item, kind)} />
            {index === cardCount - 1 && cardCount % COLUMN_COUNT > 0 && (
              <View style={styles.emptyCell} />
            )}
          </>
        )}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={cardCount > 0 ? renderFooter() : null}
        onEndReached={loadNextPage}
        refreshing={isRefreshing}
        onRefresh={refreshGrid}
        indicatorStyle="white"
        columnWrapperStyle={[styles.row, isCoolingDown && styles.inertRow]}
        contentContainerStyle={contentStyle}
      />
      <BoostSheet visible={isBoostSheetOpen} onClose={() => setIsBoostSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  inertRow: { pointerEvents: 'none' },
  // The padding matches a tile's border, so both cells get the same width.
  emptyCell: { flex: 1, padding: 2 },
});
