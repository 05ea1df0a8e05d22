import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import type { Camera, ViewfinderProps } from '../../../src/services/ports';
import { readDeviceState, toPermissionResult } from '../deviceState';
import {
  captureFrame,
  closeCameraSource,
  openCameraSource,
  type CameraSource,
} from './cameraSource';
import { createLocalImage } from './localImage';

const FILL_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

function Viewfinder({ ref, facing, isActive, style, onReady, onError }: ViewfinderProps) {
  const [source, setSource] = useState<CameraSource | null>(null);
  const videoRef = useRef<HTMLVideoElement>(null);
  const imageRef = useRef<HTMLImageElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!isActive) return;
    const opening = openCameraSource(facing === 'front' ? 'user' : 'environment');
    opening.then(setSource, (error: unknown) => reportError(error as Error));
    return () => void opening.then(closeCameraSource, () => undefined);
  }, [facing, isActive]);

  useEffect(() => {
    if (videoRef.current && source && 'stream' in source)
      videoRef.current.srcObject = source.stream;
  }, [source]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const element = videoRef.current ?? imageRef.current;
      if (!element) throw new Error('capturePhoto was called before onReady');
      return createLocalImage(await captureFrame(element));
    },
  }));

  const reportReady = () => onReady({ hasFlash: false });
  return (
    <View style={style}>
      {source && 'portraitUri' in source && (
        <img
          ref={imageRef}
          src={source.portraitUri}
          alt=""
          style={FILL_STYLE}
          onLoad={reportReady}
        />
      )}
      {source && 'stream' in source && (
        <video
          ref={videoRef}
          autoPlay
          muted
          playsInline
          style={{ ...FILL_STYLE, scale: facing === 'front' ? '-1 1' : '1' }}
          onLoadedData={reportReady}
        />
      )}
    </View>
  );
}

export const camera: Camera = {
  requestPermission: () => Promise.resolve(toPermissionResult(readDeviceState().camera)),
  Viewfinder,
};
