import { combineSlices } from '@reduxjs/toolkit';
import { serverApi } from './serverApi';
import { accountSlice } from './slices/accountSlice';
import { celebrationsSlice } from './slices/celebrationsSlice';
import { clockSlice } from './slices/clockSlice';
import { connectionSlice } from './slices/connectionSlice';
import { conversationsSlice } from './slices/conversationsSlice';
import { deckSlice } from './slices/deckSlice';
import { imagesSlice } from './slices/imagesSlice';
import { noticesSlice } from './slices/noticesSlice';
import { notificationsSlice } from './slices/notificationsSlice';
import { onboardingSlice } from './slices/onboardingSlice';
import { outboxSlice } from './slices/outboxSlice';
import { purchasesSlice } from './slices/purchasesSlice';

/** Saved to AsyncStorage, per account, so they must hold no in-flight state. */
export const PERSISTED_SLICES = [
  accountSlice,
  celebrationsSlice,
  clockSlice,
  conversationsSlice,
  deckSlice,
  noticesSlice,
  notificationsSlice,
  onboardingSlice,
  outboxSlice,
  purchasesSlice,
] as const;

export const rootReducer = combineSlices(
  ...PERSISTED_SLICES,
  connectionSlice,
  imagesSlice,
  serverApi,
);
