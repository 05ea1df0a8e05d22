import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { spacing } from '../../config/theme';
import { useAlbum } from '../../hooks/photos/useAlbum';
import { AlbumGrid } from './AlbumGrid';

type AlbumOwnerProps = { userId: string; name: string };

export function AlbumSection({ isUnlocked, ...owner }: AlbumOwnerProps & { isUnlocked: boolean }) {
  return (
    <View style={styles.section}>
      <SectionHeader title="Album" />
      {isUnlocked ? <UnlockedAlbum {...owner} /> : <LockedAlbum name={owner.name} />}
    </View>
  );
}

function LockedAlbum({ name }: Pick<AlbumOwnerProps, 'name'>) {
  return (
    <Banner
      icon="lock"
      title="Opens when you match"
      text={`Only matches can see the moments that ${name} shares here.`}
    />
  );
}

function UnlockedAlbum({ userId, name }: AlbumOwnerProps) {
  const { uploads, isLocked, refusal, isFetching, reloadData } = useAlbum(userId);
  if (isLocked) return <LockedAlbum name={name} />;
  if (uploads?.length === 0) return <Banner icon="images" text="No photos in this album yet." />;
  if (uploads) return <AlbumGrid userId={userId} uploads={uploads} />;
  if (!refusal) return <Skeleton height={110} />;
  return (
    <Banner
      tone="error"
      text={describeRefusal(refusal)}
      action={{ label: 'Try again', onPress: reloadData, busy: isFetching }}
    />
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
