import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import type { LocalImage } from '../../../src/services/ports';

const JPEG_QUALITY = 0.9;

function readBlobAsBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).split(',')[1] ?? '');
    reader.onerror = () => reject(new Error('FileReader failed', { cause: reader.error }));
    reader.readAsDataURL(blob);
  });
}

export function createLocalImage(blob: Blob): LocalImage {
  const previewUri = URL.createObjectURL(blob);
  return {
    previewUri,
    readBase64: () => readBlobAsBase64(blob),
    release: () => Promise.resolve(URL.revokeObjectURL(previewUri)),
  };
}

/** Draws `source` on a new canvas, scaled down to the largest size that a phone sends. */
export function drawImage(source: CanvasImageSource, width: number, height: number) {
  const scale = Math.min(1, PHOTO_LIMITS.clientMaxDimension / Math.max(width, height));
  const canvas = new OffscreenCanvas(Math.ceil(width * scale), Math.ceil(height * scale));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.drawImage(source, 0, 0, canvas.width, canvas.height);
  return context;
}

export function encodeJpeg({ canvas }: OffscreenCanvasRenderingContext2D): Promise<Blob> {
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}
