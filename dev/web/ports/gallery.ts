import type { Gallery } from '../../../src/services/ports';
import { createLocalImage, drawImage, encodeJpeg } from './localImage';

function chooseFiles(maxCount: number): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: maxCount > 1, hidden: true });
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = () => resolve([...(input.files ?? [])].slice(0, maxCount));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

/** A file that the browser cannot decode is passed on unchanged, for the server to judge. */
async function convertToJpeg(file: File): Promise<Blob> {
  const bitmap = await createImageBitmap(file).catch(() => null);
  return bitmap ? encodeJpeg(drawImage(bitmap, bitmap.width, bitmap.height)) : file;
}

export const gallery: Gallery = {
  async pickImages(maxCount) {
    const files = await chooseFiles(maxCount);
    const blobs = await Promise.all(files.map(convertToJpeg));
    return blobs.map(createLocalImage);
  },
};
