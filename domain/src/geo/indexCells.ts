import { range, uniq } from 'es-toolkit';
import ngeohash from 'ngeohash';
import type { Position } from '../model/user';

const CELL_PRECISION = 3;
/** A 3-character geohash cell spans the same angle in latitude and longitude. */
const CELL_DEGREES = 360 / 256;
const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function getIndexCell(geohash: string): string {
  return geohash.slice(0, CELL_PRECISION);
}

/** Every index cell that intersects the bounding box of the circle. */
export function listIndexCellsWithin(center: Position, radiusKm: number): string[] {
  const latRadius = radiusKm / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;
  const lngRadius = getLongitudeRadius(center.lat, latRadius);
  const latitudes = listCellCenters(center.lat, latRadius).filter((lat) => Math.abs(lat) < 90);
  const longitudes = uniq(listCellCenters(center.lng, lngRadius).map(wrapLongitude));
  return latitudes.flatMap((lat) =>
    longitudes.map((lng) => ngeohash.encode(lat, lng, CELL_PRECISION)),
  );
}

function getLongitudeRadius(centerLat: number, latRadius: number): number {
  const containsPole = Math.abs(centerLat) + latRadius >= 90;
  if (containsPole) return 180;
  const sine = Math.sin(latRadius * RADIANS_PER_DEGREE) / Math.cos(centerLat * RADIANS_PER_DEGREE);
  return Math.asin(sine) / RADIANS_PER_DEGREE;
}

function listCellCenters(center: number, radius: number): number[] {
  const firstIndex = Math.floor((center - radius) / CELL_DEGREES);
  const lastIndex = Math.floor((center + radius) / CELL_DEGREES);
  return range(firstIndex, lastIndex + 1).map((index) => (index + 0.5) * CELL_DEGREES);
}

function wrapLongitude(lng: number): number {
  return ((lng + 540) % 360) - 180;
}
