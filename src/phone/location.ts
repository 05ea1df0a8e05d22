import { MINUTE_MS } from '@daylit/domain/time';
import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';
import type { DeviceLocation, PermissionResult } from '../services/ports';

const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;

async function requestIosPermission(): Promise<PermissionResult> {
  // iOS prompts once, so every refusal is final.
  return (await Geolocation.requestAuthorization('whenInUse')) === 'granted'
    ? 'granted'
    : 'blocked';
}

async function requestAndroidPermission(): Promise<PermissionResult> {
  const result = await PermissionsAndroid.request('android.permission.ACCESS_COARSE_LOCATION');
  return result === 'never_ask_again' ? 'blocked' : result;
}

export const location: DeviceLocation = {
  requestPermission: Platform.OS === 'ios' ? requestIosPermission : requestAndroidPermission,

  getPosition(timeoutMs) {
    return new Promise((resolve) => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ status: 'located', lat: coords.latitude, lng: coords.longitude }),
        ({ code }) =>
          resolve({ status: code === PositionError.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        {
          accuracy: { android: 'balanced', ios: 'kilometer' },
          timeout: timeoutMs,
          maximumAge: MAX_POSITION_AGE_MS,
          showLocationDialog: false,
        },
      );
    });
  },
};
