import { isSubscribed } from '@daylit/domain/billing/entitlement';
import type { EditableProfile, User } from '@daylit/domain/model/user';
import { useCallback, useState } from 'react';
import type { AccountDocuments } from '../services/accountDocuments';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectEarnedLevels, selectOwnUser } from '../store/slices/accountSlice';
import { outboxItemQueued } from '../store/slices/outboxSlice';
import { useServerTime } from './useServerTime';

/** One of the member's own live documents; undefined while it is loading. */
export function useAccountDocument<Name extends keyof AccountDocuments>(name: Name) {
  return useAppSelector((state) => state.account[name]);
}

/** For screens that are reachable only with a profile. */
export function useOwnUser(): User {
  const user = useAppSelector(selectOwnUser);
  // After an account deletion, a screen can render once more before the navigator removes it.
  const [initialUser] = useState(user);
  const displayedUser = user ?? initialUser;
  if (!displayedUser) throw new Error('useOwnUser was called without a user document');
  return displayedUser;
}

export function useIsSubscriber(): boolean {
  return isSubscribed(useAccountDocument('entitlement'), useServerTime());
}

export function useEarnedLevels() {
  return useAppSelector(selectEarnedLevels);
}

/** The change shows at once, and reaches the server through the outbox. */
export function useSaveProfile() {
  const dispatch = useAppDispatch();
  return useCallback(
    (changes: Partial<EditableProfile>) => {
      dispatch(outboxItemQueued({ type: 'writeProfile', input: changes }));
    },
    [dispatch],
  );
}
