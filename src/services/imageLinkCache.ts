import type { ImageLinks } from '@daylit/domain/contract/cards';
import type { ImageReference } from '@daylit/domain/contract/photos';
import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import { chunk, delay, pick } from 'es-toolkit';

/** A link must stay valid until the image request has reached the media store. */
const EXPIRY_MARGIN_MS = 15_000;
/** Long enough to collect the images of one screen. */
const BATCH_WINDOW_MS = 20;

interface LinkSource {
  fetchLinks(images: ImageReference[]): Promise<(ImageReference & { links: ImageLinks })[]>;
  getServerTime(): number;
}

export type ImageLinkCache = ReturnType<typeof createImageLinkCache>;

export function getImageKey({ kind, id }: ImageReference): string {
  return `${kind}-${id}`;
}

/** Holds signed links in memory, and renews those that are needed together in one request. */
export function createImageLinkCache(source: LinkSource) {
  const linksByKey = new Map<string, ImageLinks>();
  const queuedImages = new Map<string, ImageReference>();
  let nextBatch: Promise<void> | null = null;

  async function fetchQueuedLinks(): Promise<void> {
    const images = [...queuedImages.values()];
    queuedImages.clear();
    nextBatch = null;
    const requests = chunk(images, PHOTO_LIMITS.maxLinksPerRequest);
    const replies = await Promise.all(requests.map((request) => source.fetchLinks(request)));
    for (const image of images) linksByKey.delete(getImageKey(image));
    for (const image of replies.flat()) linksByKey.set(getImageKey(image), image.links);
  }

  return {
    findValidLinks(image: ImageReference & { links?: ImageLinks }): ImageLinks | undefined {
      const minExpiry = source.getServerTime() + EXPIRY_MARGIN_MS;
      const candidates = [image.links, linksByKey.get(getImageKey(image))];
      return candidates.find((links) => links && links.expiresAt > minExpiry);
    },

    /** Resolves to undefined when the member may not see the image; rejects when unanswered. */
    async renewLinks(image: ImageReference): Promise<ImageLinks | undefined> {
      queuedImages.set(getImageKey(image), pick(image, ['kind', 'id']));
      nextBatch ??= delay(BATCH_WINDOW_MS).then(fetchQueuedLinks);
      await nextBatch;
      return linksByKey.get(getImageKey(image));
    },

    clearLinks(): void {
      linksByKey.clear();
    },
  };
}
