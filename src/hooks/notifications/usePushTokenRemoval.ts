import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { callOperation } from '../../store/callOperation';
import { useAppDispatch } from '../../store/hooks';
import { useAccountSession } from '../useAccountSession';
import { useIsOnline } from '../useIsOnline';
import { usePorts } from '../usePorts';

/** Stops pushes to a signed-out phone, without making the sign-out wait for the network. */
export function usePushTokenRemoval(): void {
  const { push } = usePorts();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isSignedOut = useAccountSession().userId === null;

  useEffect(() => {
    async function removeToken() {
      const token = await push?.getToken();
      if (token) await dispatch(callOperation('unregisterPushToken', { token }));
    }
    // A failed attempt is repeated at the next reconnection or start.
    if (isSignedOut && isOnline) removeToken().catch(noop);
  }, [push, dispatch, isSignedOut, isOnline]);
}
