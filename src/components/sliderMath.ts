import { clamp } from 'es-toolkit';

export interface SliderScale {
  min: number;
  max: number;
  step: number;
}

/** Maps a position along the track, from 0 to 1, to the nearest multiple of `step` in bounds. */
export function getValueAtFraction(fraction: number, { min, max, step }: SliderScale): number {
  if (fraction <= 0) return min;
  if (fraction >= 1) return max;
  return clamp(Math.round((min + fraction * (max - min)) / step) * step, min, max);
}

/** Of two coinciding thumbs, picks the one that can move towards `target`. */
export function findNearestThumbIndex([lower, upper]: readonly number[], target: number): number {
  if (lower === undefined || upper === undefined) return 0;
  return target > (lower + upper) / 2 ? 1 : 0;
}
