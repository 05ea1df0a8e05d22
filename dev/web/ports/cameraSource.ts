import { randomInt } from 'es-toolkit';
import { createPortraitSvg } from '../../portraits/createPortraitSvg';
import { readDeviceState } from '../deviceState';
import { drawImage, encodeJpeg } from './localImage';

const PORTRAIT_VARIANT_COUNT = 1000;
const NOISE_BLOCK_COUNT = 32;
const NOISE_BLOCK_SIZE = 8;

export type CameraSource = { stream: MediaStream } | { portraitUri: string };

function createPortraitSource(): CameraSource {
  const seed = readDeviceState().portraitSeed;
  const svg = createPortraitSvg({ seed, variant: randomInt(PORTRAIT_VARIANT_COUNT) });
  return { portraitUri: `data:image/svg+xml,${encodeURIComponent(svg)}` };
}

export async function openCameraSource(facingMode: 'user' | 'environment'): Promise<CameraSource> {
  const { camera } = readDeviceState();
  if (camera === 'failing') throw new Error('Simulated camera failure');
  if (camera !== 'webcam') return createPortraitSource();
  return navigator.mediaDevices
    .getUserMedia({ video: { facingMode, height: { ideal: 1080 } } })
    .then((stream) => ({ stream }), createPortraitSource);
}

export function closeCameraSource(source: CameraSource): void {
  if ('stream' in source) source.stream.getTracks().forEach((track) => track.stop());
}

/** The server refuses repeated bytes, which a real sensor's noise never produces. */
function addSensorNoise(context: OffscreenCanvasRenderingContext2D) {
  const { width, height } = context.canvas;
  context.fillStyle = 'rgba(0, 0, 0, 0.01)';
  for (let count = 0; count < NOISE_BLOCK_COUNT; count++) {
    context.fillRect(randomInt(width), randomInt(height), NOISE_BLOCK_SIZE, NOISE_BLOCK_SIZE);
  }
}

export function captureFrame(element: HTMLVideoElement | HTMLImageElement): Promise<Blob> {
  if (element instanceof HTMLVideoElement) {
    return encodeJpeg(drawImage(element, element.videoWidth, element.videoHeight));
  }
  const context = drawImage(element, element.naturalWidth, element.naturalHeight);
  addSensorNoise(context);
  return encodeJpeg(context);
}
