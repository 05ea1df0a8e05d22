import type { PushMessage } from '@daylit/domain/push';
import type { PermissionResult } from '../../src/services/ports';
import { SEED_CITIES } from '../seed/cities';

export const DEVICE_STATE_KEY = 'dev-device/state';

/** The simulated phone. It lives in localStorage, shared by the app, the dev panel and tests. */
export interface DeviceState {
  position: { lat: number; lng: number };
  location: 'available' | 'slow' | 'denied' | 'blocked';
  /** `webcam` falls back to `portrait` where the browser has no usable webcam. */
  camera: 'webcam' | 'portrait' | 'failing' | 'denied' | 'blocked';
  notificationPermission: PermissionResult;
  isAirplaneMode: boolean;
  portraitSeed: string;
  /** The notification that the next start of the app treats as pressed. */
  launchMessage: PushMessage | null;
  /** A Firebase custom token that the next start of the app signs in with. */
  customToken: string | null;
  playedHaptics: ('light' | 'success')[];
}

export function readDeviceState(): DeviceState {
  const stored = JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}') as Partial<DeviceState>;
  return {
    position: SEED_CITIES[0],
    location: 'available',
    camera: 'webcam',
    notificationPermission: 'granted',
    isAirplaneMode: false,
    portraitSeed: window.location.origin,
    launchMessage: null,
    customToken: null,
    playedHaptics: [],
    ...stored,
  };
}

export function updateDeviceState(changes: Partial<DeviceState>): DeviceState {
  const state = { ...readDeviceState(), ...changes };
  localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state));
  return state;
}

export function toPermissionResult(setting: DeviceState['camera' | 'location']): PermissionResult {
  return setting === 'denied' || setting === 'blocked' ? setting : 'granted';
}
