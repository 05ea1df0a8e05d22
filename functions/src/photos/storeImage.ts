import type { StoredImage } from '@daylit/domain/model/photos';
import type { ServerContext } from '../core/context';
import { requirePort } from '../core/requirePort';
import { getThumbnailPath } from './imageLinks';

export async function storeImage(
  context: ServerContext,
  imageBase64: string,
  storagePath: string,
): Promise<StoredImage> {
  const mediaStore = requirePort(context, 'mediaStore');
  const { default: sharp } = await import('sharp');
  const { rgbaToThumbHash } = await import('thumbhash');
  const card = await sharp(Buffer.from(imageBase64, 'base64'))
    .autoOrient()
    .resize(1440, 1440, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer({ resolveWithObject: true });
  const thumbnail = await sharp(card.data)
    .resize(480, 480, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
  const pixels = await sharp(thumbnail)
    .resize(32, 32, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  await mediaStore.put(storagePath, { bytes: card.data, contentType: 'image/jpeg' });
  await mediaStore.put(getThumbnailPath(storagePath), {
    bytes: thumbnail,
    contentType: 'image/jpeg',
  });
  const hash = rgbaToThumbHash(pixels.info.width, pixels.info.height, pixels.data);
  return {
    storagePath,
    thumbhash: Buffer.from(hash).toString('base64'),
    width: card.info.width,
    height: card.info.height,
  };
}
