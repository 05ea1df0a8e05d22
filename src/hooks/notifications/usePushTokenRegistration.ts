import { noop } from 'es-toolkit';
import { useCallback, useEffect, useRef } from 'react';
import { callOperation } from '../../store/callOperation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { pushPermissionChecked } from '../../store/slices/notificationsSlice';
import { useForegroundEffect } from '../useForegroundEffect';
import { useIsOnline } from '../useIsOnline';
import { usePorts } from '../usePorts';

export function usePushTokenRegistration(): void {
  const { push } = usePorts();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const hasPermission = useAppSelector((state) => state.notifications.hasPermission);
  const registeredTokenRef = useRef<string>(null);

  const registerToken = useCallback(async () => {
    if (!push) return;
    const token = await push.getToken();
    dispatch(pushPermissionChecked(token !== null));
    if (token === null || !hasPermission || !isOnline || token === registeredTokenRef.current)
      return;
    await dispatch(callOperation('registerPushToken', { token }));
    registeredTokenRef.current = token;
  }, [push, dispatch, hasPermission, isOnline]);

  // A failed attempt is repeated at the next reconnection or return to the foreground.
  useEffect(() => {
    registerToken().catch(noop);
  }, [registerToken]);
  useForegroundEffect(() => {
    registerToken().catch(noop);
  });
}
