import type { MemberCard } from '@daylit/domain/contract/cards';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Photo } from '../../components/Photo';
import { PhotoAgePill } from '../../components/PhotoAgePill';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../config/theme';
import { usePorts } from '../../hooks/usePorts';

type CardPhotosProps = {
  card: MemberCard;
  /** False for a card that is beneath the top one or leaving. */
  hasControls?: boolean;
  /** Laid over the photo, at its bottom edge. */
  children?: ReactNode;
};

/** Fills its parent with a member's fresh photos. A tap on either half pages through them. */
export function CardPhotos({ card, hasControls = true, children }: CardPhotosProps) {
  const { haptics } = usePorts();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const photoCount = card.photos.length;
  const photoIndex = Math.min(selectedIndex, photoCount - 1);
  const photo = card.photos[photoIndex];

  function turnPage(step: number) {
    haptics.playLight();
    setSelectedIndex((photoIndex + step + photoCount) % photoCount);
  }

  return (
    <View style={styles.frame}>
      {photo ? (
        <Photo
          image={photo}
          label={`Photo ${photoIndex + 1} of ${photoCount} of ${card.name}`}
          style={styles.photo}
        />
      ) : (
        <EmptyState icon="camera" tone="muted" title="No fresh photo right now" />
      )}
      {photoCount > 1 && hasControls && (
        <View style={styles.pageTargets}>
          <Touchable label="Previous photo" onPress={() => turnPage(-1)} style={styles.fill} />
          <Touchable label="Next photo" onPress={() => turnPage(1)} style={styles.fill} />
        </View>
      )}
      {photoCount > 1 && (
        <View style={styles.pageBars}>
          {card.photos.map(({ id }) => (
            <View key={id} style={[styles.pageBar, id === photo?.id && styles.currentPageBar]} />
          ))}
        </View>
      )}
      {children}
      {photo && hasControls && (
        <View style={styles.agePill}>
          <PhotoAgePill photo={photo} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    justifyContent: 'flex-end',
    borderRadius: radii.deckCard,
    backgroundColor: colors.imagePlaceholder,
    overflow: 'hidden',
  },
  photo: { position: 'absolute', inset: 0 },
  fill: { flex: 1 },
  pageTargets: { position: 'absolute', inset: 0, flexDirection: 'row' },
  pageBars: {
    position: 'absolute',
    top: 10,
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
  pageBar: { flex: 1, height: 3, borderRadius: radii.pill, backgroundColor: colors.controlBorder },
  currentPageBar: { backgroundColor: colors.selected },
  agePill: { position: 'absolute', top: spacing.lg, left: spacing.md, maxWidth: '75%' },
});
