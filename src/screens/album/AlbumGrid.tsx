import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { DisplayedImage } from '../../services/imageSources';
import { AlbumTile } from './AlbumTile';

type AlbumGridProps = { userId: string; uploads: DisplayedImage[] };

export function AlbumGrid({ userId, uploads }: AlbumGridProps) {
  const navigation = useRootNavigation();
  return (
    <View style={styles.grid}>
      {uploads.map((upload, index) => (
        <View key={upload.id} style={styles.cell}>
          <AlbumTile
            upload={upload}
            index={index}
            count={uploads.length}
            onPress={() => navigation.navigate('AlbumViewer', { userId, initialIndex: index })}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
});
