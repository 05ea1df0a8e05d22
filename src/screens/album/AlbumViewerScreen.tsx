import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAlbum } from '../../hooks/photos/useAlbum';
import type { RootScreenProps } from '../../navigation/routeParams';
import { AlbumPager } from './AlbumPager';
import { AlbumStatus } from './AlbumStatus';

export function AlbumViewerScreen({ navigation, route }: RootScreenProps<'AlbumViewer'>) {
  const { userId, initialIndex } = route.params;
  const album = useAlbum(userId);
  return (
    <Screen padded={false} header={<ScreenHeader onClose={() => navigation.goBack()} />}>
      {album.uploads?.length ? (
        <AlbumPager uploads={album.uploads} initialIndex={initialIndex} />
      ) : (
        <AlbumStatus album={album} />
      )}
    </Screen>
  );
}
