import { StyleSheet } from 'react-native';
import { Photo } from '../../components/Photo';
import { Touchable } from '../../components/Touchable';
import { colors, radii } from '../../config/theme';
import type { DisplayedImage } from '../../services/imageSources';

type AlbumTileProps = { upload: DisplayedImage; index: number; count: number; onPress: () => void };

export function AlbumTile({ upload, index, count, onPress }: AlbumTileProps) {
  return (
    <Touchable label={`Album photo ${index + 1} of ${count}`} onPress={onPress} style={styles.tile}>
      <Photo image={upload} size="thumbnail" style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.photo,
    backgroundColor: colors.imagePlaceholder,
  },
});
