import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { useDispatch, useSelector } from 'react-redux';
import type { FirebaseClient } from '../../../src/services/ports';
import { consoleApi } from './consoleApi';
import { sessionSlice } from './sessionSlice';

const rootReducer = combineSlices(sessionSlice, consoleApi);

export function createConsoleStore(firebase: FirebaseClient) {
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: firebase } }).concat(consoleApi.middleware),
  });
  setupListeners(store.dispatch);
  return store;
}

type ConsoleState = ReturnType<typeof rootReducer>;
type ConsoleDispatch = ReturnType<typeof createConsoleStore>['dispatch'];
export type ConsoleThunk<Result> = ThunkAction<Result, ConsoleState, FirebaseClient, UnknownAction>;

export const useConsoleSelector = useSelector.withTypes<ConsoleState>();
export const useConsoleDispatch = useDispatch.withTypes<ConsoleDispatch>();
