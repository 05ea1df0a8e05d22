import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface PurchasesState {
  /** The latest boost whose result the member has dismissed. */
  acknowledgedBoostId: string | null;
  /** The end time of the latest subscription whose lapse the member was told about. */
  announcedLapseAt: number | null;
}

const initialState: PurchasesState = { acknowledgedBoostId: null, announcedLapseAt: null };

export const purchasesSlice = createSlice({
  name: 'purchases',
  initialState,
  reducers: {
    boostResultAcknowledged(state, action: PayloadAction<string>) {
      state.acknowledgedBoostId = action.payload;
    },
    lapseAnnounced(state, action: PayloadAction<number>) {
      state.announcedLapseAt = action.payload;
    },
  },
});

export const { boostResultAcknowledged, lapseAnnounced } = purchasesSlice.actions;
