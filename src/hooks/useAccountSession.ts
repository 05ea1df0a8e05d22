import { createContext, useContext, useEffect, useState } from 'react';
import type { AccountSession } from '../store/accountSession';
import { watchAccountSession } from '../store/watchAccountSession';
import { usePorts } from './usePorts';

export const AccountSessionContext = createContext<AccountSession | null>(null);

/** For the root component. Null until the first session has opened. */
export function useWatchedAccountSession(): AccountSession | null {
  const ports = usePorts();
  const [session, setSession] = useState<AccountSession | null>(null);
  useEffect(() => watchAccountSession(ports, setSession), [ports]);
  return session;
}

export function useAccountSession(): AccountSession {
  const session = useContext(AccountSessionContext);
  if (!session) throw new Error('useAccountSession was called outside AccountSessionContext');
  return session;
}

export function useOwnUserId(): string {
  const { userId } = useAccountSession();
  if (userId === null) throw new Error('useOwnUserId was called while signed out');
  return userId;
}
