import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharing } from '../services/ports';

export function createFileSharing(): FileSharing {
  const directory = new Directory(Paths.cache, 'shared-files');
  // The receiving app may read a file after shareAsync resolves, so deletion waits for a launch.
  if (directory.exists) directory.delete();

  return {
    async shareFile({ name, mimeType, bytes }) {
      const file = new File(directory, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
