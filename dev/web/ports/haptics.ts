import type { Haptics } from '../../../src/services/ports';
import { readDeviceState, updateDeviceState, type DeviceState } from '../deviceState';

const MAX_RECORDED_HAPTICS = 50;

function recordHaptic(kind: DeviceState['playedHaptics'][number]) {
  const playedHaptics = [...readDeviceState().playedHaptics, kind].slice(-MAX_RECORDED_HAPTICS);
  updateDeviceState({ playedHaptics });
}

export const haptics: Haptics = {
  playLight: () => recordHaptic('light'),
  playSuccess: () => recordHaptic('success'),
};
