import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { renderScreen } from './support/renderScreen';

const createLinks = (url: string) => ({ url, thumbnailUrl: url, expiresAt: Date.now() + 300_000 });

function getImageProps(buttonName: RegExp) {
  return screen.getByRole('button', { name: buttonName }).findByType('ExpoImage').props;
}

function pressButton(name: string) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function advanceSeconds(seconds: number) {
  for (let count = 0; count < seconds; count++)
    await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function renderCamera() {
  const image = { previewUri: 'file:///shot.jpg', release: jest.fn() };
  const capturePhoto = jest.fn(async () => image);
  function Viewfinder({ ref, onReady }) {
    const reportReady = useEffectEvent(onReady);
    useEffect(() => void reportReady({ hasFlash: true }), []);
    useImperativeHandle(ref, () => ({ capturePhoto }));
    return null;
  }
  const camera = { Viewfinder, requestPermission: async () => 'granted' };
  await renderScreen('Camera', undefined, { ports: { camera } });
  return { image, capturePhoto };
}

beforeEach(() => {
  Image.getCachePathAsync = async () => null;
});

test('shows a cached fresh photo offline, without a link', async () => {
  Image.getCachePathAsync = async (cacheKey) => `/cache/${cacheKey}`;
  const connectivity = {
    onChange(listener) {
      listener(false);
      return jest.fn();
    },
  };

  await renderScreen('Tabs', { screen: 'MyProfile' }, { ports: { connectivity } });

  expect(getImageProps(/^Fresh photo 1/).source.uri).toBe(
    'file:///cache/freshPhoto-photo-thumbnail',
  );
});

test('caches a downloaded fresh photo on disk under its id', async () => {
  const images = [{ kind: 'freshPhoto', id: 'photo', links: createLinks('https://media.test/a') }];

  await renderScreen('Tabs', { screen: 'MyProfile' }, { results: { renewImageLinks: { images } } });

  expect(getImageProps(/^Fresh photo 1/)).toMatchObject({
    source: { uri: 'https://media.test/a', cacheKey: 'freshPhoto-photo-thumbnail' },
    cachePolicy: 'memory-disk',
  });
});

test("caches a match's upload in memory only", async () => {
  const uploads = [{ kind: 'upload', id: 'upload', links: createLinks('https://media.test/b') }];

  await renderScreen(
    'Album',
    { userId: 'maya', name: 'Maya' },
    { results: { getMemberAlbum: { uploads } } },
  );

  expect(getImageProps(/^Album photo 1/).cachePolicy).toBe('memory');
});

test('captures with the flash once it is switched on', async () => {
  const { capturePhoto } = await renderCamera();
  await pressButton('Flash off');
  await pressButton('Take photo');
  expect(capturePhoto).toHaveBeenCalledWith({ flash: true });
});

test('captures when the timer elapses', async () => {
  const { capturePhoto } = await renderCamera();
  await pressButton('Timer off');
  await pressButton('Take photo');
  await advanceSeconds(2);
  expect(capturePhoto).not.toHaveBeenCalled();
  await advanceSeconds(1);
  expect(capturePhoto).toHaveBeenCalledTimes(1);
});

test('captures nothing after the timer is stopped', async () => {
  const { capturePhoto } = await renderCamera();
  await pressButton('Timer off');
  await pressButton('Take photo');
  await pressButton('Stop the timer');
  await advanceSeconds(3);
  expect(capturePhoto).not.toHaveBeenCalled();
});

test('deletes the temporary file on a retake', async () => {
  const { image } = await renderCamera();
  await pressButton('Take photo');
  await pressButton('Retake');
  expect(image.release).toHaveBeenCalledTimes(1);
});

test('warns before a sign-out during an upload', async () => {
  const image = {
    previewUri: 'file:///upload.jpg',
    readBase64: async () => '',
    release: jest.fn(),
  };
  const ports = { gallery: { pickImages: async () => [image] } };
  await renderScreen('Tabs', { screen: 'MyProfile' }, { ports });
  await pressButton('Add from gallery');
  await pressButton('Settings');
  fireEvent.press(screen.getByText('Sign out'));
  expect(await screen.findByText('Some things haven’t been sent')).toBeOnTheScreen();
});
