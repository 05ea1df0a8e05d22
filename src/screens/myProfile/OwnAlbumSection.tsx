import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import { useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { spacing } from '../../config/theme';
import { useImageEdits, useOwnUploads } from '../../hooks/photos/useOwnImages';
import { useUploadQueue } from '../../hooks/photos/useUploadQueue';
import { useOwnUserId } from '../../hooks/useAccountSession';
import { useConfirm } from '../../hooks/useConfirm';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { AlbumTile } from '../album/AlbumTile';
import { listMoveActions } from './moveActions';
import { SortableImageGrid } from './SortableImageGrid';
import { UploadQueuePanel } from './UploadQueuePanel';

export function OwnAlbumSection() {
  const navigation = useRootNavigation();
  const confirm = useConfirm();
  const userId = useOwnUserId();
  const uploads = useOwnUploads();
  const { reorderImages, deleteImage } = useImageEdits('upload');
  const { queue, unfinishedCount, pickUploads, retryUpload, dismissUpload } = useUploadQueue();
  const [menuUploadId, setMenuUploadId] = useState<string | null>(null);
  if (!uploads) return <Skeleton height={148} />;

  const freeSlotCount = PHOTO_LIMITS.maxUploads - uploads.length - unfinishedCount;
  const menuIndex = uploads.findIndex((upload) => upload.id === menuUploadId);

  const confirmDeletion = async (uploadId: string) => {
    const isConfirmed = await confirm({
      title: 'Delete this photo?',
      message: 'It leaves your album. The original stays on your phone.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) deleteImage(uploadId);
  };

  const listActions = (uploadId: string): ComponentProps<typeof ActionSheet>['actions'] => [
    {
      label: 'View full screen',
      icon: 'expand',
      onPress: () => navigation.navigate('AlbumViewer', { userId, initialIndex: menuIndex }),
    },
    ...listMoveActions(uploads, uploadId, reorderImages),
    {
      label: 'Delete photo',
      icon: 'trash',
      danger: true,
      onPress: () => void confirmDeletion(uploadId),
    },
  ];

  return (
    <View style={styles.section}>
      <View>
        <SectionHeader title="Album" detail={`${uploads.length} of ${PHOTO_LIMITS.maxUploads}`} />
        <AppText variant="small" tone="secondary">
          Uploads that only your matches see. They never expire.
        </AppText>
      </View>
      {uploads.length > 0 && (
        <SortableImageGrid
          images={uploads}
          columnCount={3}
          onReorder={reorderImages}
          onSelect={(upload) => setMenuUploadId(upload.id)}
          renderTile={(upload, index, onPress) => (
            <AlbumTile upload={upload} index={index} count={uploads.length} onPress={onPress} />
          )}
        />
      )}
      <UploadQueuePanel queue={queue} onRetry={retryUpload} onDismiss={dismissUpload} />
      <Button
        variant="secondary"
        size="medium"
        icon="images"
        label={freeSlotCount > 0 ? 'Add from gallery' : 'Your album is full'}
        disabled={freeSlotCount <= 0}
        onPress={() => void pickUploads(freeSlotCount)}
      />
      <ActionSheet
        visible={menuIndex !== -1}
        onClose={() => setMenuUploadId(null)}
        title="Your album photo"
        actions={menuUploadId === null ? [] : listActions(menuUploadId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
