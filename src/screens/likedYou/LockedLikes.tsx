import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { Image } from 'expo-image';
import { chunk } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { LIKED_YOU_TILES } from '../../assets/images';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { IconDisc } from '../../components/IconDisc';
import { LoadingState } from '../../components/LoadingState';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../config/theme';
import { useLikedYouCount } from '../../hooks/plus/useLikedYouCount';
import { usePorts } from '../../hooks/usePorts';
import { useRootNavigation } from '../../hooks/useRootNavigation';

const BLUR_RADIUS = 14;

/** What a free member sees: a number, over generic artwork. */
export function LockedLikes() {
  const navigation = useRootNavigation();
  const { BlurView } = usePorts();
  const { count, label, isLoaded, refusal, isFetching, reloadData } = useLikedYouCount();
  const openPaywall = () => navigation.navigate('Paywall', { perk: 'likedYou' });

  if (!isLoaded) {
    if (!refusal) return <LoadingState />;
    return <ErrorState message={describeRefusal(refusal)} onRetry={reloadData} busy={isFetching} />;
  }

  // Tiles beyond the count are dimmed, so the grid never suggests more likes than there are.
  const tiles = LIKED_YOU_TILES.map((source, index) => (
    <View key={index} style={[styles.tile, index >= count && styles.unusedTile]}>
      <Image
        source={source}
        accessibilityLabel=""
        draggable={false}
        style={StyleSheet.absoluteFill}
      />
      <BlurView radius={BLUR_RADIUS} style={StyleSheet.absoluteFill} />
      <IconDisc icon="lock" variant="photo" size={32} />
    </View>
  ));

  return (
    <View style={styles.container}>
      <Touchable label="Blurred likes. Unlock them" onPress={openPaywall} style={styles.grid}>
        {chunk(tiles, 2).map((rowTiles, rowIndex) => (
          <View key={rowIndex} aria-hidden style={styles.row}>
            {rowTiles}
          </View>
        ))}
      </Touchable>
      <AppText align="center">{describeLikeCount(count, label)}</AppText>
      <Button variant="gold" icon="crown" label="See who with Daylit Plus" onPress={openPaywall} />
    </View>
  );
}

function describeLikeCount(count: number, countLabel: string | null): string {
  if (countLabel === null) return 'No new likes yet. They’ll show up here.';
  return count === 1 ? '1 person already likes you' : `${countLabel} people already like you`;
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.md },
  grid: { flexGrow: 1, gap: spacing.sm },
  row: { flexGrow: 1, minHeight: 96, flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'flex-end',
    padding: spacing.sm,
    borderRadius: radii.photo,
    backgroundColor: colors.imagePlaceholder,
    overflow: 'hidden',
  },
  unusedTile: { opacity: 0.25 },
});
