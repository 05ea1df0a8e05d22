import { Refusal } from '@daylit/domain/refusal';
import { readDevicePosition } from '../services/devicePosition';
import { getDeviceTimeZone } from '../utils/getDeviceTimeZone';
import { callOperation } from './callOperation';
import type { AppThunk } from './storeTypes';

/** The device position replaces a manual city whenever it is available. */
function refreshLocation(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ports }) => {
    const position = await readDevicePosition(ports.location);
    const { user } = getState().account;
    if (!position || !user) return;
    if (user.locationSource === 'device' && user.location.geohash === position.geohash) return;
    await dispatch(callOperation('setLocation', { location: { source: 'device', ...position } }));
  };
}

/** Sends the member's activity and position. After a refusal, the next visit sends them again. */
export function reportVisit(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports }) => {
    try {
      await Promise.all([
        dispatch(callOperation('openSession', { timeZone: getDeviceTimeZone() })),
        dispatch(refreshLocation()),
      ]);
    } catch (error) {
      if (!(error instanceof Refusal)) ports.crashReporter.reportError(error);
    }
  };
}
