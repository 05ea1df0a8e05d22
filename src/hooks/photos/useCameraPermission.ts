import { useCallback, useEffect, useRef, useState } from 'react';
import { Linking } from 'react-native';
import type { PermissionResult } from '../../services/ports';
import { useForegroundEffect } from '../useForegroundEffect';
import { usePorts } from '../usePorts';

/** Requests the permission on mount. `permission` is null until the system has answered. */
export function useCameraPermission() {
  const { camera } = usePorts();
  const [permission, setPermission] = useState<PermissionResult | null>(null);
  const isInSettingsRef = useRef(false);

  const requestPermission = useCallback(() => {
    camera.requestPermission().then(setPermission, () => setPermission('denied'));
  }, [camera]);

  useEffect(requestPermission, [requestPermission]);
  // Not on every return: Android's permission prompt itself sends the app to the background.
  useForegroundEffect(() => {
    if (isInSettingsRef.current) requestPermission();
    isInSettingsRef.current = false;
  });

  function openSettings() {
    isInSettingsRef.current = true;
    void Linking.openSettings();
  }

  return { permission, requestPermission, openSettings };
}
