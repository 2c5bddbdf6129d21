import { Directory, Paths, type File } from 'expo-file-system';

/** In the cache directory. The last three are written by the Expo libraries of those names. */
const TEMPORARY_DIRECTORY_NAMES = [
  'Camera',
  'FileStore',
  'Sharing',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
] as const;

type TemporaryDirectoryName = (typeof TEMPORARY_DIRECTORY_NAMES)[number];

export function deleteIfPresent(entry: File | Directory): Promise<void> {
  return new Promise((resolve) => {
    if (entry.exists) {
      entry.delete();
    }
    resolve();
  });
}

/** Creates the directory if necessary, because the system can clear the cache at any time. */
export function openTemporaryDirectory(name: TemporaryDirectoryName): Directory {
  const directory = new Directory(Paths.cache, name);
  directory.create({ idempotent: true });
  return directory;
}

export function deleteTemporaryDirectory(name: TemporaryDirectoryName): Promise<void> {
  return deleteIfPresent(new Directory(Paths.cache, name));
}

export async function deleteTemporaryFiles(): Promise<void> {
  await Promise.all(TEMPORARY_DIRECTORY_NAMES.map(deleteTemporaryDirectory));
}
