import { getEarnedLevels } from '@daylit/domain/earnedBadges/levels';
import type { EditableProfile, User } from '@daylit/domain/model/user';
import { createSelector, createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { shallowEqual } from 'react-redux';
import type { AccountDocuments } from '../../services/accountDocuments';
import type { RootState } from '../storeTypes';
import { outboxItemDelivered } from './outboxSlice';

/** A field is undefined until its document has been read, from the server or from storage. */
const initialState: Partial<AccountDocuments> = {};

function applyProfileChanges(user: User, changes: Partial<EditableProfile>): User {
  return { ...user, ...changes, prefs: { ...user.prefs, ...changes.prefs, hard: user.prefs.hard } };
}

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountDocumentsChanged(draft, action: PayloadAction<Partial<AccountDocuments>>) {
      const state = current(draft);
      const nextState = { ...state, ...action.payload };
      // Only a deletion removes the user document, so its absence must not start onboarding again.
      if (state.user && nextState.user === null)
        nextState.user = { ...state.user, status: 'deleted' };
      // Unchanged documents keep their identity, so a repeated snapshot renders nothing.
      return copyWithStructuralSharing(state, nextState);
    },
  },
  extraReducers(builder) {
    builder.addCase(outboxItemDelivered, (state, { payload }) => {
      // The acknowledgement of a write arrives before the snapshot that contains it.
      if (payload.type === 'writeProfile' && state.user) {
        state.user = applyProfileChanges(state.user, payload.input);
      }
    });
  },
});

export const { accountDocumentsChanged } = accountSlice.actions;

/** The user document with the member's queued edits applied. */
export const selectOwnUser = createSelector(
  [
    (state: RootState) => state.account.user,
    createSelector(
      [(state: RootState) => state.outbox.items],
      (items) => items.filter((item) => item.type === 'writeProfile'),
      { memoizeOptions: { resultEqualityCheck: shallowEqual } },
    ),
  ],
  (user, edits) =>
    user && edits.reduce((edited, edit) => applyProfileChanges(edited, edit.input), user),
);

export const selectEarnedLevels = createSelector(
  [(state: RootState) => state.account.earnedBadges],
  (earnedBadges) => getEarnedLevels(earnedBadges ?? []),
);
