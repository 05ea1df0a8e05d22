import { distanceBetween } from 'geofire-common';
import ngeohash from 'ngeohash';
import type { Position } from '../model/user';

const POSITION_PRECISION = 6;

export function decodePosition(geohash: string): Position {
  const { latitude, longitude } = ngeohash.decode(geohash);
  return { lat: latitude, lng: longitude, geohash };
}

/** Snaps to a cell of about 1 km: rounding the distance alone would allow trilateration. */
export function snapPosition(lat: number, lng: number): Position {
  return decodePosition(ngeohash.encode(lat, lng, POSITION_PRECISION));
}

export function getDistanceKm(from: Position, to: Position): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}

export function roundDistanceKm(distanceKm: number): number {
  return Math.max(1, Math.round(distanceKm));
}
