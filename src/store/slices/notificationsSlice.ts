import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface NotificationsState {
  /** Null until the push port has been asked. */
  hasPermission: boolean | null;
  hasAnsweredPrompt: boolean;
}

const initialState: NotificationsState = { hasPermission: null, hasAnsweredPrompt: false };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    pushPermissionChecked(state, action: PayloadAction<boolean>) {
      state.hasPermission = action.payload;
    },
    pushPromptAnswered(state) {
      state.hasAnsweredPrompt = true;
    },
  },
});

export const { pushPermissionChecked, pushPromptAnswered } = notificationsSlice.actions;
