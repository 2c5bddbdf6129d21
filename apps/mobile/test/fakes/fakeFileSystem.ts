import type { FileStore } from '../../src/device/deviceServices';

const CACHE_DIRECTORY_URI = 'file:///cache/';

function getDirectoryUri(userId) {
  return `file:///documents/${userId}/`;
}

/** Holds the users' files and the temporary files of the camera and the pickers, by URI. */
export function createFakeFileSystem() {
  const bytesByUri = new Map<string, Uint8Array>();
  let temporaryFileCount = 0;
  let isDiskFull = false;

  function readFile(uri) {
    if (!bytesByUri.has(uri)) {
      throw new Error(`File not found: uri=${uri}`);
    }
    return bytesByUri.get(uri);
  }

  function writeFile(uri, bytes) {
    if (isDiskFull) {
      throw new Error(`No space left on device: uri=${uri}`);
    }
    bytesByUri.set(uri, Uint8Array.from(bytes));
  }

  function listFileNames(userId) {
    const directoryUri = getDirectoryUri(userId);
    return [...bytesByUri.keys()]
      .filter((uri) => uri.startsWith(directoryUri))
      .map((uri) => uri.slice(directoryUri.length));
  }

  function listTemporaryUris() {
    return [...bytesByUri.keys()].filter((uri) => uri.startsWith(CACHE_DIRECTORY_URI));
  }

  function openFileStore(userId): FileStore {
    const getUri = (fileName) => getDirectoryUri(userId) + fileName;
    const hasFile = (fileName) => bytesByUri.has(getUri(fileName));
    return {
      copyFromUri: async (sourceUri, fileName) => writeFile(getUri(fileName), readFile(sourceUri)),
      writeBytes: async (fileName, bytes) => writeFile(getUri(fileName), bytes),
      readBytes: async (fileName) => readFile(getUri(fileName)),
      hasFile: async (fileName) => hasFile(fileName),
      getDisplayUri: async (fileName) => (hasFile(fileName) ? getUri(fileName) : null),
      deleteFile: async (fileName) => {
        bytesByUri.delete(getUri(fileName));
      },
      deleteAllFiles: async () => {
        listFileNames(userId).forEach((fileName) => bytesByUri.delete(getUri(fileName)));
      },
    };
  }

  return {
    openFileStore,
    listFileNames,
    readFile,
    /** Returns the new file's URI. */
    createTemporaryFile(bytes) {
      temporaryFileCount += 1;
      const uri = `${CACHE_DIRECTORY_URI}${temporaryFileCount}`;
      bytesByUri.set(uri, Uint8Array.from(bytes));
      return uri;
    },
    listTemporaryUris,
    async deleteTemporaryFiles() {
      listTemporaryUris().forEach((uri) => bytesByUri.delete(uri));
    },
    setIsDiskFull(value) {
      isDiskFull = value;
    },
  };
}
