import { expect, test } from '@jest/globals';
import { shareAsync } from 'expo-sharing';
import { createFileSharing } from '../../../src/phone/fileSharing';
import { files } from '../support/fakeFileSystem';

const file = { name: 'data.json', mimeType: 'application/json', bytes: Uint8Array.of(123, 125) };

test('shares a file that holds the bytes', async () => {
  await createFileSharing().shareFile(file);
  const [uri, options] = shareAsync.mock.lastCall;
  expect(files.get(uri)).toEqual(file.bytes);
  expect(options).toEqual({ mimeType: 'application/json' });
});

test('deletes shared files at the next launch', async () => {
  await createFileSharing().shareFile(file);
  createFileSharing();
  expect(files.size).toBe(0);
});

test('rejects when the system denies the request', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Not allowed to read the file'));
  await expect(createFileSharing().shareFile(file)).rejects.toThrow('Not allowed');
});
