import { jest } from '@jest/globals';
import { files } from './fakeFileSystem';

/** A nitro-image `Image` whose saved file contains its format and size, such as `jpg 300x400`. */
export function createFakeImage(width: number, height: number) {
  return {
    width,
    height,
    dispose: jest.fn(),
    resizeAsync: async (newWidth: number, newHeight: number) =>
      createFakeImage(newWidth, newHeight),
    async saveToTemporaryFileAsync(format: string) {
      const path = `/cache/image-${files.size}.${format}`;
      files.set(`file://${path}`, `${format} ${width}x${height}`);
      return path;
    },
  };
}
