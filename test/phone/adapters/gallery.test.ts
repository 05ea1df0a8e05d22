import { beforeEach, expect, test } from '@jest/globals';
import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import { gallery } from '../../../src/phone/gallery';
import { createFakeImage } from '../support/createFakeImage';
import { files } from '../support/fakeFileSystem';

function mockSelection(...types: string[]) {
  const assets = types.map((type, index) => ({ type, uri: `file:///cache/picked-${index}` }));
  assets.forEach(({ uri, type }) => files.set(uri, type));
  launchImageLibrary.mockResolvedValue({ assets });
  return assets.map(({ uri }) => uri);
}

beforeEach(() => files.clear());

test('returns the JPEG files in selection order', async () => {
  const uris = mockSelection('image/jpeg', 'image/jpg');
  expect((await gallery.pickImages(3)).map((image) => image.previewUri)).toEqual(uris);
});

test('passes the options that make the picker resize and convert HEIC', async () => {
  mockSelection();
  await gallery.pickImages(3);
  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 2048, maxHeight: 2048, quality: 0.9 }),
  );
});

test.each(['image/png', 'image/gif'])('replaces an %s file with a JPEG', async (type) => {
  mockSelection(type);
  Images.loadFromFileAsync.mockResolvedValue(createFakeImage(800, 600));
  await gallery.pickImages(1);
  expect([...files.values()]).toEqual(['jpg 800x600']);
});

test('discards the images beyond maxCount', async () => {
  const [firstUri] = mockSelection('image/jpeg', 'image/jpeg');
  expect(await gallery.pickImages(1)).toHaveLength(1);
  expect([...files.keys()]).toEqual([firstUri]);
});

test('returns no images when cancelled', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await gallery.pickImages(3)).toEqual([]);
});

test('rejects when access is denied', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });
  await expect(gallery.pickImages(3)).rejects.toThrow('permission');
});
