import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { OfflineState } from '../../components/OfflineState';
import { Skeleton } from '../../components/Skeleton';
import { radii } from '../../config/theme';
import type { DeckStatus } from '../../hooks/discover/useDeck';
import { useWidenFilters } from '../../hooks/discover/useWidenFilters';
import { useOpenTravel } from '../../hooks/plus/useOpenTravel';
import { NewPhotoPrompt } from '../myProfile/NewPhotoPrompt';

type DeckPlaceholderProps = { status: DeckStatus; onRetry: () => void };

/** What Discover shows while it has no card. */
export function DeckPlaceholder({ status, onRetry }: DeckPlaceholderProps) {
  if (status.type === 'loading') {
    return (
      <View style={styles.fill}>
        <Skeleton radius={radii.deckCard} style={StyleSheet.absoluteFill} />
        <LoadingState label="Finding people near you" />
      </View>
    );
  }
  return (
    <ScrollView indicatorStyle="white" contentContainerStyle={styles.fill}>
      {status.type === 'noLivePhoto' && <NewPhotoPrompt />}
      {status.type === 'exhausted' && <NoOneNearby />}
      {status.type === 'offline' && (
        <OfflineState text="More people will appear as soon as you’re back online." />
      )}
      {status.type === 'failed' && (
        <ErrorState message={describeRefusal(status.refusal)} onRetry={onRetry} />
      )}
    </ScrollView>
  );
}

function NoOneNearby() {
  const { widenFilters, isWidening, hasHardFilters } = useWidenFilters();
  const openTravel = useOpenTravel();
  return (
    <EmptyState
      icon="sun"
      title="No one new nearby"
      text={
        hasHardFilters ? 'Hard filters may be hiding people.' : 'Look further, or come back later.'
      }
      actions={[
        { label: 'Widen filters', icon: 'sliders', onPress: widenFilters, busy: isWidening },
        { label: 'Try travel mode', icon: 'plane', onPress: openTravel },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
