import { expect, jest, test } from '@jest/globals';
import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { PositionError } from 'react-native-geolocation-service';
import { location } from '../../../src/phone/location';

const { requestAuthorization, getCurrentPosition } = NativeModules.RNFusedLocation;

const { requestNativePermission, permission, results } = Platform.select({
  ios: {
    requestNativePermission: requestAuthorization,
    permission: 'whenInUse',
    results: { granted: 'granted', denied: 'blocked', restricted: 'blocked', disabled: 'blocked' },
  },
  android: {
    requestNativePermission: jest.spyOn(PermissionsAndroid, 'request'),
    permission: 'android.permission.ACCESS_COARSE_LOCATION',
    results: { granted: 'granted', denied: 'denied', never_ask_again: 'blocked' },
  },
});

test.each(Object.entries(results))(
  `maps ${permission} %s to %s`,
  async (nativeResult, expected) => {
    requestNativePermission.mockResolvedValue(nativeResult);
    expect(await location.requestPermission()).toBe(expected);
    expect(requestNativePermission).toHaveBeenCalledWith(permission);
  },
);

test('returns the coordinates', async () => {
  getCurrentPosition.mockImplementation((_options, onSuccess) =>
    onSuccess({ coords: { latitude: 38.72, longitude: -9.14 } }),
  );
  expect(await location.getPosition(5000)).toEqual({ status: 'located', lat: 38.72, lng: -9.14 });
});

test('requests a position with the timeout and without a system dialog', () => {
  void location.getPosition(5000);
  expect(getCurrentPosition.mock.lastCall[0]).toMatchObject({
    timeout: 5000,
    showLocationDialog: false,
  });
});

test.each([
  ['PERMISSION_DENIED', 'denied'],
  ['TIMEOUT', 'unavailable'],
  ['SETTINGS_NOT_SATISFIED', 'unavailable'],
])('maps the error %s to %s', async (errorName, status) => {
  getCurrentPosition.mockImplementation((_options, _onSuccess, onError) =>
    onError({ code: PositionError[errorName] }),
  );
  expect(await location.getPosition(5000)).toEqual({ status });
});
