import type { RefusalData } from '@daylit/domain/refusal';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  /** Undefined until Firebase has restored the session; null while signed out. */
  account?: { email: string | null } | null;
  /** Why the server turned the account away. */
  accessRefusal?: RefusalData;
}

const initialState: SessionState = {};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    accountChanged: (_state, action: PayloadAction<SessionState['account']>) => ({
      account: action.payload,
    }),
    accessRefused(state, action: PayloadAction<RefusalData>) {
      state.accessRefusal = action.payload;
    },
  },
});

export const { accountChanged, accessRefused } = sessionSlice.actions;
