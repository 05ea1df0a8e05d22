import type { LocationChoice } from '@daylit/domain/contract/accounts';
import { useState } from 'react';
import { Linking } from 'react-native';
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

  const dismissFailure = () => setFailure(null);

  function openSystemSettings() {
    dismissFailure();
    void Linking.openSettings();
  }

  return { locateDevice, isLocating, failure, dismissFailure, openSystemSettings };
}
