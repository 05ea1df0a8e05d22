import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import type { MediaStore } from '@daylit/functions/ports';
import { randomBytes, randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

interface MediaStoreHarness {
  mediaStore: MediaStore;
  /** Advances the store's clock. For a hosted store, wait for `durationMs`. */
  advanceTime: (durationMs: number) => void | Promise<void>;
}

export function describeMediaStoreContract(name: string, harness: MediaStoreHarness) {
  const { mediaStore, advanceTime } = harness;

  async function putRandomFile(path = `contract/${randomUUID()}/card.jpg`) {
    const bytes = randomBytes(256);
    await mediaStore.put(path, { bytes, contentType: 'image/jpeg' });
    return { path, bytes, url: await mediaStore.getUrl(path) };
  }

  const fetchBytes = async (url: string) => Buffer.from(await (await fetch(url)).arrayBuffer());
  const isReadable = async (url: string | URL) => (await fetch(url)).ok;

  describe(`MediaStore contract: ${name}`, () => {
    test('serves the stored bytes at the signed URL', async () => {
      const { url, bytes } = await putRandomFile();
      expect(await fetchBytes(url)).toEqual(bytes);
    });

    test('serves the stored content type', async () => {
      const { url } = await putRandomFile();
      expect((await fetch(url)).headers.get('content-type')).toBe('image/jpeg');
    });

    test('overwrites an existing path', async () => {
      const { path } = await putRandomFile();
      const { url, bytes } = await putRandomFile(path);
      expect(await fetchBytes(url)).toEqual(bytes);
    });

    test('rejects a URL without its signature', async () => {
      const { origin, pathname } = new URL((await putRandomFile()).url);
      expect(await isReadable(origin + pathname)).toBe(false);
    });

    test('rejects the signature of another file', async () => {
      const url = new URL((await putRandomFile()).url);
      url.search = new URL((await putRandomFile()).url).search;
      expect(await isReadable(url)).toBe(false);
    });

    test('rejects an expired URL', { timeout: 2 * PHOTO_LIMITS.linkLifetimeMs }, async () => {
      const { url } = await putRandomFile();
      await advanceTime(PHOTO_LIMITS.linkLifetimeMs + 1000);
      expect(await isReadable(url)).toBe(false);
    });

    test('stops serving a removed file', async () => {
      const { path, url } = await putRandomFile();
      await mediaStore.remove(path);
      expect(await isReadable(url)).toBe(false);
    });

    test('removes a missing path without an error', async () => {
      await expect(mediaStore.remove(`contract/${randomUUID()}`)).resolves.toBeUndefined();
    });
  });
}
