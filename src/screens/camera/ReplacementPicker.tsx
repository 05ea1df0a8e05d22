import { getPhotoExpiry } from '@daylit/domain/photos/photoLife';
import { formatPhotoDuration } from '@daylit/domain/photos/photoText';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconDisc } from '../../components/IconDisc';
import { Photo } from '../../components/Photo';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../config/theme';
import type { OwnPhoto } from '../../hooks/photos/useOwnImages';

type ReplacementPickerProps = {
  photos: OwnPhoto[];
  now: number;
  selectedId: string | null;
  onSelect: (photoId: string) => void;
  disabled: boolean;
};

export function ReplacementPicker({
  photos,
  now,
  selectedId,
  onSelect,
  disabled,
}: ReplacementPickerProps) {
  const instruction = `You have ${photos.length} fresh photos. Choose one to delete.`;
  return (
    <>
      <AppText variant="label" align="center">
        {instruction}
      </AppText>
      <View role="radiogroup" aria-label={instruction} style={styles.row}>
        {photos.map((photo, index) => {
          const timeLeft = formatPhotoDuration(getPhotoExpiry(photo) - now);
          const isSelected = photo.id === selectedId;
          return (
            <Touchable
              key={photo.id}
              role="radio"
              label={`Photo ${index + 1}, ${timeLeft} left`}
              aria-checked={isSelected}
              disabled={disabled}
              onPress={() => onSelect(photo.id)}
              style={styles.option}
            >
              <View style={styles.tile}>
                <Photo image={photo} size="thumbnail" style={StyleSheet.absoluteFill} />
                {isSelected && (
                  <View style={styles.selection}>
                    <IconDisc icon="trash" size={28} variant="white" />
                  </View>
                )}
              </View>
              <AppText
                variant="caption"
                tone="secondary"
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {timeLeft}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  option: { flex: 1, gap: spacing.xs },
  tile: {
    aspectRatio: 3 / 4,
    marginHorizontal: 2,
    overflow: 'hidden',
    borderRadius: radii.photo,
    backgroundColor: colors.imagePlaceholder,
  },
  selection: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.selected,
    borderRadius: radii.photo,
    backgroundColor: colors.scrim,
  },
});
