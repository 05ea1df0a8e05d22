import { expect, it } from 'vitest';
import { getSendDelayMs } from './sendWindows';

const LIMITS = [
  { maxCalls: 1, windowMs: 10 },
  { maxCalls: 3, windowMs: 100 },
];

it('admits the first send', () => {
  expect(getSendDelayMs([], LIMITS, 0)).toBe(0);
});

it('admits a send exactly when the window ends', () => {
  expect(getSendDelayMs([0], LIMITS, 10)).toBe(0);
});

it('returns the delay of the strictest window', () => {
  expect(getSendDelayMs([40, 0, 20], LIMITS, 45)).toBe(55);
});
