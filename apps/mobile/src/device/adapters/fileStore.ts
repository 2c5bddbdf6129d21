import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../deviceServices';
import { deleteIfPresent, openTemporaryDirectory } from './temporaryFiles';

export function openFileStore(userId: string): FileStore {
  const directory = new Directory(Paths.document, 'users', userId);

  function getFile(fileName: string): File {
    return new File(directory, fileName);
  }

  /** Writing elsewhere first keeps a full disk or a crash from leaving a partial file. */
  async function writeAtomically(
    fileName: string,
    writeContent: (temporaryFile: File) => Promise<void> | void,
  ): Promise<void> {
    const temporaryFile = new File(openTemporaryDirectory('FileStore'), randomUUID());
    await writeContent(temporaryFile);
    directory.create({ intermediates: true, idempotent: true });
    await temporaryFile.move(getFile(fileName), { overwrite: true });
  }

  return {
    copyFromUri: (sourceUri, fileName) =>
      writeAtomically(fileName, (temporaryFile) => new File(sourceUri).copy(temporaryFile)),
    writeBytes: (fileName, bytes) =>
      writeAtomically(fileName, (temporaryFile) => temporaryFile.write(bytes)),
    readBytes: (fileName) => getFile(fileName).bytes(),
    hasFile: (fileName) => Promise.resolve(getFile(fileName).exists),
    getDisplayUri(fileName) {
      const file = getFile(fileName);
      return Promise.resolve(file.exists ? file.uri : null);
    },
    deleteFile: (fileName) => deleteIfPresent(getFile(fileName)),
    deleteAllFiles: () => deleteIfPresent(directory),
  };
}
