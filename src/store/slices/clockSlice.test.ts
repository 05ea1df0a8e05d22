import { expect, test } from 'vitest';
import { clockSlice, serverTimeSampled } from './clockSlice';

test('adopts the offset of a server whose clock differs', () => {
  const sample = serverTimeSampled({ serverTime: 90_000, sentAt: 1000, receivedAt: 1100 });
  expect(clockSlice.reducer({ offsetMs: 0 }, sample).offsetMs).toBe(88_900);
});

test('keeps an offset that a slow reply is consistent with', () => {
  const sample = serverTimeSampled({ serverTime: 1050, sentAt: 1000, receivedAt: 600_000 });
  expect(clockSlice.reducer({ offsetMs: 0 }, sample).offsetMs).toBe(0);
});
