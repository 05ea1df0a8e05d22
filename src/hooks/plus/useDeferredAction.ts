import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { createId } from '../../utils/createId';
import { useRootNavigation } from '../useRootNavigation';

// Kept outside React: route parameters must be serializable, and the component that opens a
// purchase screen may unmount behind it, as the content of a sheet does.
const deferredActions = new Map<string, () => void>();

/** Returns the id to pass to a purchase screen as `actionId`. */
export function deferAction(action: () => void): string {
  const actionId = createId();
  deferredActions.set(actionId, action);
  return actionId;
}

/** Once `isUnlocked`, closes the purchase screen and runs the action that led to it. */
export function useDeferredAction(actionId: string | undefined, isUnlocked: boolean): void {
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const hasClosedRef = useRef(false);

  useEffect(() => {
    if (!isUnlocked || !isFocused || hasClosedRef.current) return;
    hasClosedRef.current = true;
    const action = actionId === undefined ? undefined : deferredActions.get(actionId);
    navigation.goBack();
    action?.();
  }, [actionId, isFocused, isUnlocked, navigation]);

  useEffect(() => {
    if (actionId === undefined) return;
    return navigation.addListener('beforeRemove', () => deferredActions.delete(actionId));
  }, [actionId, navigation]);
}
