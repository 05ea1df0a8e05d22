import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import { File } from 'expo-file-system';
import type { Image } from 'react-native-nitro-image';
import type { LocalImage } from '../services/ports';

export const JPEG_QUALITY = 0.9;

export function deleteFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export function createLocalImage(uri: string): LocalImage {
  return {
    previewUri: uri,
    readBase64: () => new File(uri).base64(),
    release: () => Promise.resolve(uri).then(deleteFile),
  };
}

/** Saves `image` as a temporary JPEG within the size limit, and frees its pixels. */
export async function saveAsJpeg(image: Image): Promise<LocalImage> {
  const scale = Math.min(1, PHOTO_LIMITS.clientMaxDimension / Math.max(image.width, image.height));
  let resizedImage: Image | undefined;
  try {
    // Also runs at scale 1: on iOS, resizing applies the orientation flag to the pixels.
    resizedImage = await image.resizeAsync(
      Math.round(image.width * scale),
      Math.round(image.height * scale),
    );
    const path = await resizedImage.saveToTemporaryFileAsync('jpg', JPEG_QUALITY * 100);
    return createLocalImage(`file://${path}`);
  } finally {
    resizedImage?.dispose();
    image.dispose();
  }
}
