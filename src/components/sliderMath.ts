import { clamp } from 'es-toolkit';

export interface SliderScale {
  min: number;
  max: number;
}

/** Maps a position along the track, from 0 to 1, to the nearest integer in bounds. */
export function getValueAtFraction(fraction: number, { min, max }: SliderScale): number {
  return Math.round(min + clamp(fraction, 0, 1) * (max - min));
}

/** Of two coinciding thumbs, picks the one that can move towards `target`. */
export function findNearestThumbIndex([lower, upper]: readonly number[], target: number): number {
  if (lower === undefined || upper === undefined) return 0;
  return target > (lower + upper) / 2 ? 1 : 0;
}
