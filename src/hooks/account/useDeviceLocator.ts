import type { LocationChoice } from '@daylit/domain/contract/accounts';
import { useState } from 'react';
import { readDevicePosition } from '../../services/devicePosition';
import { usePorts } from '../usePorts';

export type LocatorFailure = 'denied' | 'blocked' | 'unavailable';

export function useDeviceLocator() {
  const { location } = usePorts();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<LocatorFailure | null>(null);

  /** Prompts for the permission if needed. Resolves to null and sets `failure` when it fails. */
  async function locateDevice(): Promise<LocationChoice | null> {
    setIsLocating(true);
    setFailure(null);
    try {
      const permission = await location.requestPermission();
      const position = permission === 'granted' ? await readDevicePosition(location) : null;
      if (position) return { source: 'device', lat: position.lat, lng: position.lng };
      setFailure(permission === 'granted' ? 'unavailable' : permission);
      return null;
    } finally {
      setIsLocating(false);
    }
  }

  return { locateDevice, isLocating, failure, dismissFailure: () => setFailure(null) };
}
