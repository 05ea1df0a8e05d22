import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the app returns to the foreground, but not on mount. */
export function useForegroundEffect(listener: () => void): void {
  const listenerRef = useRef(listener);
  useEffect(() => {
    listenerRef.current = listener;
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listenerRef.current();
    });
    return () => subscription.remove();
  }, []);
}
