import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { AppPorts } from '../services/ports';
import type { createAppStore } from './createAppStore';
import type { rootReducer } from './rootReducer';

/** The extra argument of every thunk. */
export interface StoreServices {
  ports: AppPorts;
  /** The account that the store belongs to; null in the signed-out store. */
  userId: string | null;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreServices, UnknownAction>;
