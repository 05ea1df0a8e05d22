import { expect, it } from 'vitest';
import { accountDocumentsChanged, accountSlice } from './accountSlice';

const missingUserAction = accountDocumentsChanged({ user: null });

it('treats the removal of the user document as a deleted account', () => {
  const state = accountSlice.reducer({ user: { id: 'sam', status: 'active' } }, missingUserAction);
  expect(state.user.status).toBe('deleted');
});

it('treats a user document that never existed as a new account', () => {
  expect(accountSlice.reducer({}, missingUserAction).user).toBeNull();
});
