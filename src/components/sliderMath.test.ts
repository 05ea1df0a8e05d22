import { describe, expect, it } from 'vitest';
import { findNearestThumbIndex, getValueAtFraction } from './sliderMath';

describe('getValueAtFraction', () => {
  const scale = { min: 3, max: 101 };

  it('rounds to the nearest integer', () => {
    expect(getValueAtFraction(0.3, scale)).toBe(32);
  });

  it('reaches both bounds', () => {
    expect([0, 1].map((fraction) => getValueAtFraction(fraction, scale))).toEqual([3, 101]);
  });

  it('clamps positions outside the track', () => {
    expect([-0.4, 1.4].map((fraction) => getValueAtFraction(fraction, scale))).toEqual([3, 101]);
  });
});

describe('findNearestThumbIndex', () => {
  it('picks the only thumb', () => {
    expect(findNearestThumbIndex([10], 90)).toBe(0);
  });

  it('picks the nearer of two thumbs', () => {
    expect([29, 31].map((target) => findNearestThumbIndex([20, 40], target))).toEqual([0, 1]);
  });

  it('separates coinciding thumbs in the direction of the target', () => {
    expect([29, 31].map((target) => findNearestThumbIndex([30, 30], target))).toEqual([0, 1]);
  });
});
