import type { FreshPhoto, Upload } from '@daylit/domain/model/photos';
import { sortImagesByIds } from '@daylit/domain/photos/imageOrder';
import type { MemberContext } from '../core/context';
import type { ParsedInput } from '../core/handlerTypes';
import { commitOnce } from '../core/idempotency';
import { syncMemberIndex } from '../discovery/syncMemberIndex';
import { readLivePhotos, readUploads, serializeImageChange } from './memberImages';

export async function reorderImages(
  context: MemberContext,
  { kind, ids }: ParsedInput<'reorderImages'>,
) {
  const { collections, userId } = context;
  await commitOnce(context, async (batch) => {
    await serializeImageChange(context, batch);
    const images: (FreshPhoto | Upload)[] =
      kind === 'freshPhoto' ? await readLivePhotos(context) : await readUploads(context, userId);
    sortImagesByIds(images, ids).forEach(({ id }, order) => {
      if (kind === 'freshPhoto') batch.update(collections.freshPhotos.doc(id), { order });
      else batch.update(collections.uploads.doc(id), { order });
    });
    return {};
  });
  if (kind === 'freshPhoto') await syncMemberIndex(context, userId);
  return {};
}
