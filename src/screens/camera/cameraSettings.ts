import type { CameraFacing } from '../../services/ports';

export interface CameraSettings {
  facing: CameraFacing;
  flash: boolean;
  timerSeconds: keyof typeof NEXT_TIMER_SECONDS;
}

export const NEXT_TIMER_SECONDS = { 0: 3, 3: 10, 10: 0 } as const;

export const DEFAULT_CAMERA_SETTINGS: CameraSettings = {
  facing: 'front',
  flash: false,
  timerSeconds: 0,
};
