import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Sharing } from '../deviceServices';
import { deleteTemporaryDirectory, openTemporaryDirectory } from './temporaryFiles';

export const sharing: Sharing = {
  async createFile({ name, mimeType }) {
    // An Android app can read the file after the sheet closes, so the next share deletes it.
    await deleteTemporaryDirectory('Sharing');
    const file = new File(openTemporaryDirectory('Sharing'), name);
    file.create();
    return {
      appendBytes: (bytes) => file.write(bytes, { append: true }),
      share: () => shareAsync(file.uri, { mimeType, dialogTitle: name }),
    };
  },
};
