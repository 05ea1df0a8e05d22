import { expect, it, vi } from 'vitest';
import { createImageLinkCache } from './imageLinkCache';

const LINK_LIFETIME_MS = 300_000;
const createImage = (id: string) => ({ kind: 'freshPhoto' as const, id });
const createLinks = (url: string) => ({ url, thumbnailUrl: url, expiresAt: LINK_LIFETIME_MS });

function createCache() {
  const getServerTime = vi.fn(() => 0);
  const fetchLinks = vi.fn(async (images) =>
    images.map((image) => ({ ...image, links: createLinks(image.id) })),
  );
  return { fetchLinks, getServerTime, cache: createImageLinkCache({ fetchLinks, getServerTime }) };
}

it('renews simultaneous images in one request without duplicates', async () => {
  const { cache, fetchLinks } = createCache();
  await Promise.all(['a', 'b', 'a'].map((id) => cache.renewLinks(createImage(id))));
  expect(fetchLinks.mock.calls).toEqual([[[createImage('a'), createImage('b')]]]);
});

it('splits a batch at the request limit', async () => {
  const { cache, fetchLinks } = createCache();
  await Promise.all(
    Array.from({ length: 51 }, (_, index) => cache.renewLinks(createImage(`${index}`))),
  );
  expect(fetchLinks.mock.calls.map(([images]) => images.length)).toEqual([50, 1]);
});

it('prefers renewed links to the expired links of the image', async () => {
  const { cache } = createCache();
  const image = { ...createImage('a'), links: { ...createLinks('old'), expiresAt: 0 } };
  await cache.renewLinks(image);
  expect(cache.findValidLinks(image)?.url).toBe('a');
});

it('treats links as expired shortly before they expire', async () => {
  const { cache, getServerTime } = createCache();
  await cache.renewLinks(createImage('a'));
  getServerTime.mockReturnValue(LINK_LIFETIME_MS - 1000);
  expect(cache.findValidLinks(createImage('a'))).toBeUndefined();
});

it('drops the links of an image that the server no longer returns', async () => {
  const { cache, fetchLinks } = createCache();
  await cache.renewLinks(createImage('a'));
  fetchLinks.mockResolvedValueOnce([]);
  expect(await cache.renewLinks(createImage('a'))).toBeUndefined();
});

it('sends a new request after a failed one', async () => {
  const { cache, fetchLinks } = createCache();
  fetchLinks.mockRejectedValueOnce(new Error('unreachable'));
  await expect(cache.renewLinks(createImage('a'))).rejects.toThrow('unreachable');
  expect(await cache.renewLinks(createImage('a'))).toEqual(createLinks('a'));
});
