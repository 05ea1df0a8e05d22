import {
  getPhotoExpiry,
  getRemainingFraction,
  isExpiringSoon,
  isPhotoLive,
} from '@daylit/domain/photos/photoLife';
import { formatPhotoDuration } from '@daylit/domain/photos/photoText';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FreshnessRing } from '../../components/FreshnessRing';
import { Photo } from '../../components/Photo';
import { PhotoPill } from '../../components/PhotoPill';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../config/theme';
import type { OwnPhoto } from '../../hooks/photos/useOwnImages';

type FreshPhotoTileProps = {
  photo: OwnPhoto;
  index: number;
  now: number;
  onPress: () => void;
  onProlong: () => void;
};

export function FreshPhotoTile({ photo, index, now, onPress, onProlong }: FreshPhotoTileProps) {
  const isLive = isPhotoLive(photo, now);
  const timeLeft = formatPhotoDuration(getPhotoExpiry(photo) - now);
  const prolongLabel = isLive ? 'Extend' : 'Recover';
  const offersProlong = !isLive || (!photo.extended && isExpiringSoon(photo, now));

  return (
    <View style={styles.tile}>
      <Touchable
        label={`Fresh photo ${index + 1}, ${isLive ? `${timeLeft} left` : 'expired'}`}
        onPress={onPress}
        style={styles.content}
      >
        <Photo image={photo} size="thumbnail" style={StyleSheet.absoluteFill} />
        {!isLive && <View style={styles.expiredScrim} />}
        <PhotoPill
          size="small"
          label={isLive ? timeLeft : 'Expired'}
          left={isLive && <FreshnessRing size={13} fraction={getRemainingFraction(photo, now)} />}
        />
      </Touchable>
      {offersProlong && (
        <Touchable
          label={`${prolongLabel} photo ${index + 1}`}
          onPress={onProlong}
          style={styles.prolongTarget}
        >
          <View style={styles.prolongPill}>
            <AppText variant="label" tone="onLight" align="center" maxFontSizeMultiplier={1.5}>
              {prolongLabel}
            </AppText>
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderRadius: radii.photo,
    backgroundColor: colors.imagePlaceholder,
  },
  content: { flex: 1, paddingTop: spacing.xs, paddingLeft: spacing.xs },
  expiredScrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  prolongTarget: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    minHeight: sizes.touchTarget,
    padding: 6,
  },
  prolongPill: { paddingVertical: 6, borderRadius: radii.pill, backgroundColor: colors.selected },
});
