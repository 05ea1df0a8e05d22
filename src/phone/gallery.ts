import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import type { Gallery, LocalImage } from '../services/ports';
import { createLocalImage, deleteFile, JPEG_QUALITY, saveAsJpeg } from './localImage';

/** With `quality` below 1, the picker re-encodes every other type (HEIC, AVIF, WebP) as JPEG. */
const UNCONVERTED_TYPES = ['image/png', 'image/gif'];

function getAssetUri({ uri }: Asset): string {
  if (!uri) throw new Error('launchImageLibrary returned an asset without a uri');
  return uri;
}

async function convertAsset(asset: Asset): Promise<LocalImage> {
  const uri = getAssetUri(asset);
  // A JPEG bypasses nitro-image, which would discard its EXIF orientation on Android.
  if (!UNCONVERTED_TYPES.includes(asset.type ?? '')) return createLocalImage(uri);
  try {
    return await saveAsJpeg(await Images.loadFromFileAsync(uri));
  } finally {
    deleteFile(uri);
  }
}

export const gallery: Gallery = {
  async pickImages(maxCount) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      maxWidth: PHOTO_LIMITS.clientMaxDimension,
      maxHeight: PHOTO_LIMITS.clientMaxDimension,
      quality: JPEG_QUALITY,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode)
      throw new Error(`launchImageLibrary failed with ${errorCode}`, { cause: errorMessage });
    // Android's document picker, used where the photo picker is missing, ignores selectionLimit.
    assets.slice(maxCount).map(getAssetUri).forEach(deleteFile);
    return Promise.all(assets.slice(0, maxCount).map(convertAsset));
  },
};
