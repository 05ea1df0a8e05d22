import { VisionCamera } from 'react-native-vision-camera';
import type { Camera } from '../services/ports';
import { Viewfinder } from './Viewfinder';

export const camera: Camera = {
  async requestPermission() {
    if (await VisionCamera.requestCameraPermission()) return 'granted';
    // Android stays `not-determined` for as long as it would show the prompt again.
    return VisionCamera.cameraPermissionStatus === 'not-determined' ? 'denied' : 'blocked';
  },
  Viewfinder,
};
