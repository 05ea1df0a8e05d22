import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { spacing } from '../../config/theme';
import { useImageEdits, useOwnPhotos, type OwnPhoto } from '../../hooks/photos/useOwnImages';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { ExpiryNudge } from './ExpiryNudge';
import { FreshPhotoMenu } from './FreshPhotoMenu';
import { FreshPhotoTile } from './FreshPhotoTile';
import { ProlongSheet, type ProlongRequest } from './ProlongSheet';
import { SortableImageGrid } from './SortableImageGrid';

/** Above this scale, a tile's labels need half the row. */
const LARGE_FONT_SCALE = 1.2;

export function FreshPhotosSection() {
  const navigation = useRootNavigation();
  const { fontScale } = useWindowDimensions();
  const { livePhotos, recoverablePhotos, isLoading, now } = useOwnPhotos();
  const { reorderImages } = useImageEdits('freshPhoto');
  const [menuPhotoId, setMenuPhotoId] = useState<string | null>(null);
  const [prolongRequest, setProlongRequest] = useState<ProlongRequest | null>(null);
  const [isProlongSheetOpen, setIsProlongSheetOpen] = useState(false);
  const photos = [...livePhotos, ...recoverablePhotos];

  function openProlongSheet(photo: OwnPhoto) {
    const isLive = livePhotos.some(({ id }) => id === photo.id);
    setProlongRequest({ photo, operation: isLive ? 'extendPhoto' : 'recoverPhoto' });
    setIsProlongSheetOpen(true);
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title="Fresh photos"
        detail={isLoading ? undefined : `${livePhotos.length} of ${PHOTO_LIMITS.maxFreshPhotos}`}
      />
      {isLoading && <Skeleton height={148} />}
      {!isLoading && livePhotos.length === 0 && (
        <Banner
          tone="accent"
          icon="eye-slash"
          title="Take a new photo"
          text="Your profile is hidden until you have a fresh one."
        />
      )}
      <ExpiryNudge />
      {photos.length > 0 && (
        <SortableImageGrid
          images={photos}
          columnCount={fontScale > LARGE_FONT_SCALE ? 2 : 3}
          movableCount={livePhotos.length}
          onReorder={reorderImages}
          onSelect={(photo) => setMenuPhotoId(photo.id)}
          renderTile={(photo, index, onPress) => (
            <FreshPhotoTile
              photo={photo}
              index={index}
              now={now}
              onPress={onPress}
              onProlong={() => openProlongSheet(photo)}
            />
          )}
        />
      )}
      {livePhotos.length > 1 && (
        <AppText variant="caption" tone="muted">
          Tap a photo to extend or delete it. Hold and drag to reorder.
        </AppText>
      )}
      <Button
        label="Take a fresh photo"
        icon="camera"
        onPress={() => navigation.navigate('Camera')}
      />
      <FreshPhotoMenu
        photo={photos.find((photo) => photo.id === menuPhotoId)}
        onProlong={openProlongSheet}
        onClose={() => setMenuPhotoId(null)}
      />
      {prolongRequest && (
        <ProlongSheet
          key={`${prolongRequest.operation}-${prolongRequest.photo.id}`}
          {...prolongRequest}
          visible={isProlongSheetOpen}
          onClose={() => setIsProlongSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
