import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { FILE_VARIANTS, type FileVariant } from '@inventory/core';

const STAGING_DIRECTORY_NAME = 'staging';

export type FileKey = { userId: string; fileId: string };

/** A PDF has no thumbnail. */
export type FileContents = { original: Buffer; thumbnail?: Buffer };

/** Moves the staged contents to their final paths. It writes no data, so it is quick. */
type PublishFile = (fileKey: FileKey) => Promise<void>;

export type MediaStore = {
  getFilePath: (fileKey: FileKey, variant: FileVariant) => string;
  /** Resolves to null when the file does not exist. */
  readFile: (fileKey: FileKey, variant: FileVariant) => Promise<Buffer | null>;
  /**
   * Writes `contents` durably under temporary names and runs `operation`. Whatever `operation` has
   * not published is removed, so a failure or a full disk leaves no partial file.
   */
  stageFile: (
    contents: FileContents,
    operation: (publishFile: PublishFile) => Promise<void>,
  ) => Promise<void>;
  deleteFile: (fileKey: FileKey) => Promise<void>;
  deleteUserFiles: (userId: string) => Promise<void>;
  /** Removes what a killed process had staged before `cutoff`. */
  deleteStagedFiles: (cutoff: Date) => Promise<void>;
};

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') {
    throw error;
  }
  return null;
}

/** Makes a new or renamed entry of `directory` durable across a power failure. */
async function flushDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

function deletePath(path: string): Promise<void> {
  return rm(path, { recursive: true, force: true });
}

export function createMediaStore(mediaDirectory: string): MediaStore {
  const stagingRoot = join(mediaDirectory, STAGING_DIRECTORY_NAME);

  function getFilePath({ userId, fileId }: FileKey, variant: FileVariant): string {
    return join(mediaDirectory, userId, `${fileId}.${variant}`);
  }

  async function publishDirectory(stagingDirectory: string, fileKey: FileKey): Promise<void> {
    const userDirectory = join(mediaDirectory, fileKey.userId);
    const createdPath = await mkdir(userDirectory, { recursive: true });
    if (createdPath) {
      await flushDirectory(mediaDirectory);
    }
    const stagedNames = await readdir(stagingDirectory);
    for (const variant of FILE_VARIANTS.filter((name) => stagedNames.includes(name))) {
      await rename(join(stagingDirectory, variant), getFilePath(fileKey, variant));
    }
    await flushDirectory(userDirectory);
  }

  return {
    getFilePath,
    readFile: (fileKey, variant) =>
      readFile(getFilePath(fileKey, variant)).catch(ignoreMissingFile),
    async stageFile(contents, operation) {
      const stagingDirectory = join(stagingRoot, randomUUID());
      try {
        await mkdir(stagingDirectory, { recursive: true });
        for (const [variant, buffer] of Object.entries(contents)) {
          await writeFile(join(stagingDirectory, variant), buffer, { flush: true });
        }
        await operation((fileKey) => publishDirectory(stagingDirectory, fileKey));
      } finally {
        await deletePath(stagingDirectory);
      }
    },
    async deleteFile(fileKey) {
      await Promise.all(FILE_VARIANTS.map((variant) => deletePath(getFilePath(fileKey, variant))));
    },
    deleteUserFiles: (userId) => deletePath(join(mediaDirectory, userId)),
    async deleteStagedFiles(cutoff) {
      const names = await readdir(stagingRoot).catch(ignoreMissingFile);
      for (const path of (names ?? []).map((name) => join(stagingRoot, name))) {
        const status = await stat(path).catch(ignoreMissingFile);
        if (status && status.mtime < cutoff) {
          await deletePath(path);
        }
      }
    },
  };
}
