import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../config/theme';
import { useAlbum } from '../../hooks/photos/useAlbum';
import type { RootScreenProps } from '../../navigation/routeParams';
import { AlbumGrid } from './AlbumGrid';
import { AlbumStatus } from './AlbumStatus';

export function AlbumScreen({ navigation, route }: RootScreenProps<'Album'>) {
  const { userId, name } = route.params;
  const album = useAlbum(userId);
  return (
    <Screen
      scroll
      header={<ScreenHeader title={`${name}’s album`} onBack={() => navigation.goBack()} />}
      contentStyle={styles.content}
    >
      {album.uploads?.length ? (
        <>
          <AppText variant="small" tone="secondary">
            Moments from their gallery, shared only with matches. Daylit doesn’t date these.
          </AppText>
          <AlbumGrid userId={userId} uploads={album.uploads} />
        </>
      ) : (
        <AlbumStatus album={album} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
