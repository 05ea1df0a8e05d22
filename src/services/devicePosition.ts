import { snapPosition } from '@daylit/domain/geo/position';
import type { Position } from '@daylit/domain/model/user';
import type { DeviceLocation } from './ports';

const POSITION_TIMEOUT_MS = 8000;

/** Never prompts. The position is snapped here, so exact coordinates never leave the phone. */
export async function readDevicePosition(location: DeviceLocation): Promise<Position | null> {
  const result = await location.getPosition(POSITION_TIMEOUT_MS);
  return result.status === 'located' ? snapPosition(result.lat, result.lng) : null;
}
