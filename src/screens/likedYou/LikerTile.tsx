import type { MemberCard } from '@daylit/domain/contract/cards';
import type { SwipeKind } from '@daylit/domain/model/matching';
import { getRemainingFraction } from '@daylit/domain/photos/photoLife';
import { formatPhotoAge } from '@daylit/domain/photos/photoText';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FreshnessRing } from '../../components/FreshnessRing';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Photo } from '../../components/Photo';
import { PhotoPill } from '../../components/PhotoPill';
import { Touchable } from '../../components/Touchable';
import { colors, gradients, radii, spacing } from '../../config/theme';
import { usePorts } from '../../hooks/usePorts';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServerTime } from '../../hooks/useServerTime';

type LikerTileProps = { card: MemberCard; onSwipe: (kind: SwipeKind) => void };

export function LikerTile({ card, onSwipe }: LikerTileProps) {
  const navigation = useRootNavigation();
  const { GradientView } = usePorts();
  const now = useServerTime();
  const [photo] = card.photos;
  const locationText = card.isVisiting ? 'Visiting' : `${card.distanceKm} km away`;

  return (
    <View style={[styles.tile, card.superLikedYou && styles.superLikeTile]}>
      <Touchable
        label={`${card.name}, ${card.age}, ${locationText}${card.superLikedYou ? ', super liked you' : ''}`}
        onPress={() => navigation.navigate('ProfileView', { userId: card.id, card })}
        style={styles.photo}
      >
        {photo && <Photo image={photo} style={StyleSheet.absoluteFill} />}
        <View style={styles.photoAge}>
          {photo && (
            <PhotoPill
              size="small"
              label={formatPhotoAge(photo.capturedAt, now)}
              left={<FreshnessRing fraction={getRemainingFraction(photo, now)} />}
            />
          )}
        </View>
        <GradientView direction="vertical" colors={gradients.photoScrim} style={styles.caption}>
          <View style={styles.nameRow}>
            <AppText variant="button" numberOfLines={1} style={styles.name}>
              {card.name}
            </AppText>
            <AppText>{card.age}</AppText>
            {card.superLikedYou && <Icon name="star" size={14} tone="superLike" />}
          </View>
          <AppText variant="caption" numberOfLines={1}>
            {card.superLikedYou ? 'Super liked you' : locationText}
          </AppText>
        </GradientView>
      </Touchable>
      <View style={styles.actions}>
        <IconButton icon="xmark" label={`Pass on ${card.name}`} onPress={() => onSwipe('pass')} />
        <IconButton
          icon="heart"
          variant="primary"
          label={`Like ${card.name} back`}
          onPress={() => onSwipe('like')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  superLikeTile: { borderColor: colors.superLike },
  photo: { aspectRatio: 0.8, justifyContent: 'space-between' },
  photoAge: { padding: spacing.sm },
  caption: { paddingTop: spacing.xxl, paddingBottom: spacing.sm, paddingHorizontal: spacing.md },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  actions: { flexDirection: 'row', justifyContent: 'space-evenly', paddingVertical: 6 },
});
