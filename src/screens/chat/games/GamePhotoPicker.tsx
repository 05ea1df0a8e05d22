import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { IconDisc } from '../../../components/IconDisc';
import { Photo } from '../../../components/Photo';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../config/theme';
import { useOwnPhotos, useOwnUploads } from '../../../hooks/photos/useOwnImages';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { DisplayedImage } from '../../../services/imageSources';

const PHOTO_SIZE = 96;

type GamePhotoPickerProps = {
  selectedId: string | undefined;
  onSelect: (image: DisplayedImage) => void;
};

export function GamePhotoPicker({ selectedId, onSelect }: GamePhotoPickerProps) {
  const navigation = useRootNavigation();
  const uploads = useOwnUploads() ?? [];
  const { livePhotos } = useOwnPhotos();
  const images = [...uploads, ...livePhotos];

  if (images.length === 0) {
    return (
      <Banner
        icon="camera"
        text="This game needs one of your photos."
        action={{
          label: 'Take a photo',
          onPress: () => navigation.navigate('Camera', { returnsToCaller: true }),
        }}
      />
    );
  }

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Your photos"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.tiles}
    >
      {images.map((image, index) => {
        const isSelected = image.id === selectedId;
        return (
          <Touchable
            key={image.id}
            role="radio"
            label={`Photo ${index + 1} of ${images.length}`}
            aria-checked={isSelected}
            onPress={() => onSelect(image)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <Photo image={image} size="thumbnail" style={styles.photo} />
            {isSelected && (
              <View style={styles.check}>
                <IconDisc icon="check" size={26} variant="white" />
              </View>
            )}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  tiles: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  tile: { padding: 2, borderWidth: 2, borderColor: colors.transparent, borderRadius: radii.card },
  selectedTile: { borderColor: colors.selected },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radii.photo },
  check: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
