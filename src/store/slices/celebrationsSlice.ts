import type { EarnedBadgeType, EarnedLevels } from '@daylit/domain/model/earnedBadges';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getEarnedLevels } from '@daylit/domain/earnedBadges/levels';
import { mapValues } from 'es-toolkit';
import { accountDocumentsChanged } from './accountSlice';

interface CelebrationsState {
  /** Null until the badges first load, so that levels earned before sign-in are not celebrated. */
  celebratedLevels: EarnedLevels | null;
}

const initialState: CelebrationsState = { celebratedLevels: null };

export const celebrationsSlice = createSlice({
  name: 'celebrations',
  initialState,
  reducers: {
    levelCelebrated(state, { payload }: PayloadAction<{ type: EarnedBadgeType; level: number }>) {
      if (state.celebratedLevels) state.celebratedLevels[payload.type] = payload.level;
    },
  },
  extraReducers(builder) {
    builder.addCase(accountDocumentsChanged, (state, { payload: { earnedBadges } }) => {
      if (!earnedBadges) return;
      // A lost level is forgotten, so earning it back is celebrated again.
      state.celebratedLevels = mapValues(getEarnedLevels(earnedBadges), (level, type) =>
        Math.min(level, state.celebratedLevels?.[type] ?? level),
      );
    });
  },
});

export const { levelCelebrated } = celebrationsSlice.actions;
