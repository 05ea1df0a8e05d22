import { delay } from 'es-toolkit';
import type { DeviceLocation } from '../../../src/services/ports';
import { readDeviceState, toPermissionResult } from '../deviceState';

export const deviceLocation: DeviceLocation = {
  requestPermission: () => Promise.resolve(toPermissionResult(readDeviceState().location)),

  async getPosition(timeoutMs) {
    const { location, position } = readDeviceState();
    if (location === 'available')
      return { status: 'located', lat: position.lat, lng: position.lng };
    if (location !== 'slow') return { status: 'denied' };
    await delay(timeoutMs);
    return { status: 'unavailable' };
  },
};
