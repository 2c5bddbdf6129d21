import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Sharing } from '../deviceServices';
import { deleteIfPresent } from './fileStore';

export const sharing: Sharing = {
  async shareFile({ name, mimeType, bytes }) {
    // An Android app can read the file after the sheet closes, so the next share deletes it.
    const directory = new Directory(Paths.cache, 'shared');
    await deleteIfPresent(directory);
    directory.create();

    const file = new File(directory, name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
