import { expect, test } from 'vitest';
import { roundDistanceKm, snapPosition } from './position';

test('two positions in one cell snap to the same point', () => {
  expect(snapPosition(38.7223, -9.1393)).toEqual(snapPosition(38.7231, -9.1371));
});

test('snapping a snapped position changes nothing', () => {
  const position = snapPosition(-33.8688, 151.2093);
  expect(snapPosition(position.lat, position.lng)).toEqual(position);
});

test.each([
  [0, 1],
  [1.49, 1],
  [1.5, 2],
])('%d km is shown as %i km', (distanceKm, expectedKm) => {
  expect(roundDistanceKm(distanceKm)).toBe(expectedKm);
});
