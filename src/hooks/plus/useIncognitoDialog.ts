import { createAction } from '@reduxjs/toolkit';
import { useCallback, useState } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { useActionListener } from '../useActionListener';

const incognitoDialogRequested = createAction('incognito/dialogRequested');

export function useOpenIncognitoDialog(): () => void {
  const dispatch = useAppDispatch();
  return useCallback(() => void dispatch(incognitoDialogRequested()), [dispatch]);
}

/** For the one dialog that every screen shares. */
export function useIncognitoDialog() {
  const [isVisible, setIsVisible] = useState(false);
  useActionListener(incognitoDialogRequested, () => setIsVisible(true));
  return { isVisible, closeDialog: () => setIsVisible(false) };
}
