import type { SwipeKind } from '@daylit/domain/model/matching';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { sizes, spacing } from '../../config/theme';
import { useRewind } from '../../hooks/discover/useRewind';
import { BoostButton } from '../boost/BoostButton';
import { SwipeButtons } from './SwipeButtons';

type DeckActionsProps = { hasCard: boolean; onSwipe: (kind: SwipeKind) => void };

export const DeckActions = memo(function DeckActions({ hasCard, onSwipe }: DeckActionsProps) {
  const { rewindSwipe, isAwaitingServer } = useRewind();
  return (
    <View style={styles.row}>
      <IconButton
        icon="rotate-left"
        tone="gold"
        size={sizes.touchTarget}
        label="Rewind"
        onPress={rewindSwipe}
        disabled={isAwaitingServer}
      />
      <SwipeButtons onSwipe={onSwipe} disabled={!hasCard} />
      <BoostButton size={sizes.touchTarget} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: 350,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
  },
});
