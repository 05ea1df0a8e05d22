import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import type { useAlbum } from '../../hooks/photos/useAlbum';

type AlbumStatusProps = { album: ReturnType<typeof useAlbum> };

/** Fills a screen whose album has no photo to show. */
export function AlbumStatus({ album }: AlbumStatusProps) {
  const { uploads, isLocked, refusal, isFetching, reloadData } = album;
  if (uploads) {
    const text = 'Moments that they add to their album will show here.';
    return <EmptyState icon="images" title="No photos yet" text={text} />;
  }
  if (!refusal) return <LoadingState />;
  const message = describeRefusal(refusal);
  if (isLocked) return <EmptyState icon="lock" title="This album is closed" text={message} />;
  return <ErrorState message={message} onRetry={reloadData} busy={isFetching} />;
}
