import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getIndexCell, listIndexCellsWithin } from './indexCells';
import { getDistanceKm, snapPosition } from './position';

function createCoordinateArbitrary(min, max) {
  return fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
}

test.each([
  ['at mid latitudes', [36, 44], [-12, -4]],
  ['across the equator and the prime meridian', [-4, 4], [-4, 4]],
  ['across the 180th meridian', [-20, -14], [176, 184]],
  ['in the far north', [76, 84], [0, 50]],
  ['around the pole', [86, 90], [-180, 180]],
])('the cells cover every position within the radius %s', (_region, latRange, lngRange) => {
  const position = fc
    .tuple(createCoordinateArbitrary(...latRange), createCoordinateArbitrary(...lngRange))
    .map(([lat, lng]) => snapPosition(lat, lng > 180 ? lng - 360 : lng));

  fc.assert(
    fc.property(position, position, (center, target) => {
      const cells = listIndexCellsWithin(center, getDistanceKm(center, target));
      expect(cells).toContain(getIndexCell(target.geohash));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('no cell is listed twice when the circle contains a pole', () => {
  const cells = listIndexCellsWithin(snapPosition(89.5, 10), 160);
  expect(new Set(cells).size).toBe(cells.length);
});
