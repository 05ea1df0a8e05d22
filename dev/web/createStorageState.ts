import { DEVICE_STATE_KEY, type DeviceState } from './deviceState';

/** A Playwright storage state that presets the simulated phone served at `origin`. */
export function createStorageState(origin: string, device: Partial<DeviceState>) {
  const localStorage = [{ name: DEVICE_STATE_KEY, value: JSON.stringify(device) }];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
