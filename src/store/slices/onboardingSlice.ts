import type { LocationChoice } from '@daylit/domain/contract/accounts';
import type { Gender, SoftPreferences } from '@daylit/domain/model/user';
import type { BirthDateFields } from '@daylit/domain/profile/birthDateFields';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountDocumentsChanged } from './accountSlice';

/** The answers as they were typed, valid or not. */
export interface OnboardingDraft {
  questionIndex: number;
  name: string;
  birthDateFields: BirthDateFields;
  gender: Gender | null;
  seeking: Gender[];
  /** Null while the member keeps the defaults for their age. */
  prefs: SoftPreferences | null;
  identityBadgeIds: string[];
  location: { choice: LocationChoice; label: string } | null;
}

const initialState: OnboardingDraft = {
  questionIndex: 0,
  name: '',
  birthDateFields: { day: '', month: '', year: '' },
  gender: null,
  seeking: [],
  prefs: null,
  identityBadgeIds: [],
  location: null,
};

export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState,
  reducers: {
    onboardingDraftChanged: (state, action: PayloadAction<Partial<OnboardingDraft>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers(builder) {
    builder.addCase(accountDocumentsChanged, (state, { payload }) =>
      payload.user?.onboardedAt ? initialState : state,
    );
  },
});

export const { onboardingDraftChanged } = onboardingSlice.actions;
