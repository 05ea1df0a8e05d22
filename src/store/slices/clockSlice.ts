import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { clamp } from 'es-toolkit';

interface ClockSample {
  serverTime: number;
  /** Device times around the request that returned `serverTime`. */
  sentAt: number;
  receivedAt: number;
}

export const clockSlice = createSlice({
  name: 'clock',
  initialState: { offsetMs: 0 },
  reducers: {
    // A sample only bounds the offset, so a slow reply never displaces an accurate estimate.
    serverTimeSampled(state, { payload }: PayloadAction<ClockSample>) {
      const { serverTime, sentAt, receivedAt } = payload;
      state.offsetMs = clamp(state.offsetMs, serverTime - receivedAt, serverTime - sentAt);
    },
  },
});

export const { serverTimeSampled } = clockSlice.actions;

export function getServerTime(state: { clock: { offsetMs: number } }): number {
  return Date.now() + state.clock.offsetMs;
}
