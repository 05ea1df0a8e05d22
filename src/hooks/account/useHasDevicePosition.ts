import { useCallback, useEffect, useState } from 'react';
import { readDevicePosition } from '../../services/devicePosition';
import { useForegroundEffect } from '../useForegroundEffect';
import { usePorts } from '../usePorts';

/** Whether the device gives a position without a prompt; undefined until the first answer. */
export function useHasDevicePosition() {
  const { location } = usePorts();
  const [hasDevicePosition, setHasDevicePosition] = useState<boolean>();
  const checkDevicePosition = useCallback(() => {
    void readDevicePosition(location).then((position) => setHasDevicePosition(position !== null));
  }, [location]);

  useEffect(checkDevicePosition, [checkDevicePosition]);
  useForegroundEffect(checkDevicePosition);
  return { hasDevicePosition, checkDevicePosition };
}
