import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { useCameraDevice, usePhotoOutput, VisionCamera } from 'react-native-vision-camera';
import { camera } from '../../../src/phone/camera';
import type { ViewfinderHandle } from '../../../src/services/ports';
import { createFakeImage } from '../support/createFakeImage';
import { files } from '../support/fakeFileSystem';

function renderViewfinder({ facing = 'front', image = createFakeImage(3024, 4032) } = {}) {
  const photo = { toImageAsync: async () => image, dispose: jest.fn() };
  const captureNativePhoto = jest.fn(async () => photo);
  usePhotoOutput.mockReturnValue({ capturePhoto: captureNativePhoto });
  useCameraDevice.mockImplementation((position) => ({ hasFlash: position === 'back' }));
  const props = { ref: createRef<ViewfinderHandle>(), onReady: jest.fn(), onError: jest.fn() };
  render(<camera.Viewfinder {...props} facing={facing} isActive />);
  const capturePhoto = (flash = false) => props.ref.current.capturePhoto({ flash });
  return { props, photo, image, captureNativePhoto, capturePhoto };
}

beforeEach(() => files.clear());

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'denied'],
  ['denied', 'blocked'],
  ['restricted', 'blocked'],
])('maps the permission status %s to %s', async (status, expected) => {
  VisionCamera.requestCameraPermission.mockResolvedValue(status === 'authorized');
  VisionCamera.cameraPermissionStatus = status;
  expect(await camera.requestPermission()).toBe(expected);
});

test('is not ready before the session starts', () => {
  const { props } = renderViewfinder();
  fireEvent(screen.root, 'configured');
  expect(props.onReady).not.toHaveBeenCalled();
});

test('reports the flash of each camera once it is configured', () => {
  const { props } = renderViewfinder();
  fireEvent(screen.root, 'configured');
  fireEvent(screen.root, 'started');
  screen.rerender(<camera.Viewfinder {...props} facing="back" isActive />);
  fireEvent(screen.root, 'configured');
  expect(props.onReady.mock.calls).toEqual([[{ hasFlash: false }], [{ hasFlash: true }]]);
});

test('forwards a session error', () => {
  const { props } = renderViewfinder();
  const error = new Error('Camera in use');
  screen.root.props.onError(error);
  expect(props.onError).toHaveBeenCalledWith(error);
});

test.each([
  [3024, 4032, 'jpg 1536x2048'],
  [4032, 3024, 'jpg 2048x1536'],
  [480, 640, 'jpg 480x640'],
])('saves a %ix%i capture as %s', async (width, height, expected) => {
  const { capturePhoto } = renderViewfinder({ image: createFakeImage(width, height) });
  expect(atob(await (await capturePhoto()).readBase64())).toBe(expected);
});

test.each([
  ['back', 'on'],
  ['front', 'off'],
])('with flash requested, the %s camera captures with flashMode %s', async (facing, flashMode) => {
  const { capturePhoto, captureNativePhoto } = renderViewfinder({ facing });
  await capturePhoto(true);
  expect(captureNativePhoto).toHaveBeenCalledWith({ flashMode }, {});
});

test('frees the native buffers when saving fails', async () => {
  const { capturePhoto, photo, image } = renderViewfinder();
  image.resizeAsync = () => Promise.reject(new Error('Out of memory'));
  await expect(capturePhoto()).rejects.toThrow('Out of memory');
  expect(photo.dispose).toHaveBeenCalled();
  expect(image.dispose).toHaveBeenCalled();
});

test('release deletes the file and is idempotent', async () => {
  const localImage = await renderViewfinder().capturePhoto();
  await localImage.release();
  await localImage.release();
  expect(files.size).toBe(0);
});
