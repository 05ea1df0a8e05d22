import { snapPosition } from '@daylit/domain/geo/position';
import { beforeAll, expect, test } from 'vitest';
import { findNearestCityName, loadCityRecords } from './cities';

const LOAD_TIMEOUT_MS = 60_000;

beforeAll(() => loadCityRecords(), LOAD_TIMEOUT_MS);

test.each([
  { area: 'a city center', lat: 38.7223, lng: -9.1393, expected: 'Lisbon' },
  { area: 'an outer district', lat: 51.4613, lng: -0.1156, expected: 'London' },
  { area: 'a town near a capital', lat: 50.8284, lng: -0.1395, expected: 'Brighton' },
  { area: 'the open sea', lat: -28, lng: -111, expected: 'Hanga Roa' },
])('names a position in $area $expected', async ({ lat, lng, expected }) => {
  expect(await findNearestCityName(snapPosition(lat, lng))).toBe(expected);
});
