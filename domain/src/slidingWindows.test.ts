import { expect, test } from 'vitest';
import { getRetryDelayMs } from './slidingWindows';

const LIMITS = [
  { maxCalls: 1, windowMs: 10 },
  { maxCalls: 3, windowMs: 100 },
];

test('admits the first call', () => {
  expect(getRetryDelayMs([], LIMITS, 0)).toBe(0);
});

test('admits a call exactly when the window ends', () => {
  expect(getRetryDelayMs([0], LIMITS, 10)).toBe(0);
});

test('returns the delay of the strictest window', () => {
  expect(getRetryDelayMs([40, 0, 20], LIMITS, 45)).toBe(55);
});
