import { sortBy } from 'es-toolkit';

interface OrderedImage {
  id: string;
  order: number;
}

/** Images that `ids` omits, such as one just added on another device, follow in their old order. */
export function sortImagesByIds<Image extends OrderedImage>(
  images: readonly Image[],
  ids: readonly string[],
): Image[] {
  const getIndex = ({ id }: Image) => (ids.includes(id) ? ids.indexOf(id) : ids.length);
  return sortBy(images, [getIndex, 'order', 'id']);
}

export function getNextOrder(images: readonly OrderedImage[]): number {
  return Math.max(-1, ...images.map((image) => image.order)) + 1;
}

export function moveId(ids: readonly string[], id: string, toIndex: number): string[] {
  const otherIds = ids.filter((otherId) => otherId !== id);
  return [...otherIds.slice(0, toIndex), id, ...otherIds.slice(toIndex)];
}
