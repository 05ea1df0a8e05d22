import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { rootReducer } from './rootReducer';
import { serverApi } from './serverApi';
import type { RootState, StoreServices } from './storeTypes';

export function createAppStore(services: StoreServices, preloadedState?: Partial<RootState>) {
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services } })
        .prepend(createListenerMiddleware().middleware)
        .concat(serverApi.middleware),
  });
}
