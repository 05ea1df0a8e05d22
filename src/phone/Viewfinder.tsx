import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CameraFacing, ViewfinderProps } from '../services/ports';
import { saveAsJpeg } from './localImage';

export function Viewfinder({ ref, facing, isActive, style, onReady, onError }: ViewfinderProps) {
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });
  const hasFlash = useCameraDevice(facing)?.hasFlash ?? false;
  const [isRunning, setIsRunning] = useState(false);
  // Switching cameras reconfigures a running session, which need not start again.
  const [configuredFacing, setConfiguredFacing] = useState<CameraFacing | null>(null);
  const isReady = isRunning && configuredFacing === facing;

  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    if (isReady) reportReady({ hasFlash });
  }, [isReady, hasFlash]);

  useImperativeHandle(ref, () => ({
    async capturePhoto({ flash }) {
      const flashMode = flash && hasFlash ? 'on' : 'off';
      const photo = await photoOutput.capturePhoto({ flashMode }, {});
      try {
        // toImageAsync applies rotation and mirroring; nitro-image ignores a file's EXIF on Android.
        return await saveAsJpeg(await photo.toImageAsync());
      } finally {
        photo.dispose();
      }
    },
  }));

  return (
    <Camera
      style={style}
      device={facing}
      isActive={isActive}
      outputs={[photoOutput]}
      resizeMode="cover"
      // The front camera's photo is mirrored like its preview.
      mirrorMode="auto"
      orientationSource="device"
      onConfigured={() => setConfiguredFacing(facing)}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
