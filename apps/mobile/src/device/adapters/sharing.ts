import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Sharing } from '../deviceServices';
import { deleteIfPresent } from './fileStore';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export const sharing: Sharing = {
  async createFile({ name, mimeType }) {
    // An Android app can read the file after the sheet closes, so the next share deletes it.
    const directory = getSharedDirectory();
    await deleteIfPresent(directory);
    directory.create();

    const file = new File(directory, name);
    file.create();
    return {
      appendBytes: (bytes) => file.write(bytes, { append: true }),
      share: () => shareAsync(file.uri, { mimeType, dialogTitle: name }),
    };
  },
  deleteFile: () => deleteIfPresent(getSharedDirectory()),
};
