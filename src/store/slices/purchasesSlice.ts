import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface PurchasesState {
  /** The latest boost whose result the member has dismissed. */
  acknowledgedBoostId: string | null;
}

const initialState: PurchasesState = { acknowledgedBoostId: null };

export const purchasesSlice = createSlice({
  name: 'purchases',
  initialState,
  reducers: {
    boostResultAcknowledged(state, action: PayloadAction<string>) {
      state.acknowledgedBoostId = action.payload;
    },
  },
});

export const { boostResultAcknowledged } = purchasesSlice.actions;
