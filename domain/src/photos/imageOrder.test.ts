import { expect, test } from 'vitest';
import { getNextOrder, moveId, sortImagesByIds } from './imageOrder';

const images = [
  { id: 'a', order: 0 },
  { id: 'b', order: 4 },
  { id: 'c', order: 7 },
];

test('sorts unlisted images after the listed ones', () => {
  const sortedImages = sortImagesByIds(images, ['c', 'deleted']);
  expect(sortedImages.map(({ id }) => id)).toEqual(['c', 'a', 'b']);
});

test('orders a new image after the last one', () => {
  expect(getNextOrder(images)).toBe(8);
});

test.each([
  ['c', 0, ['c', 'a', 'b']],
  ['a', 1, ['b', 'a', 'c']],
])('moves %s to index %i', (id, toIndex, expectedIds) => {
  expect(moveId(['a', 'b', 'c'], id, toIndex)).toEqual(expectedIds);
});
