import {
  FILE_VARIANTS,
  THUMBNAIL_EDGE_PIXELS,
  type Attachment,
  type AttachmentContentType,
  type FileVariant,
} from '@inventory/core';
import { Mutex } from 'async-mutex';
import type { ApiClient } from '../api';
import {
  deleteStoredFile,
  insertStoredFile,
  listUnlinkedFileIds,
} from '../database/storedFileRepository';
import type { Bytes, DeviceServices, FileStore } from '../device/deviceServices';
import type { Replica } from '../sync/replica';

/** Enough for the largest file on a slow mobile connection. */
export const FILE_TRANSFER_TIMEOUT_MS = 300_000;

/** A captured or picked file that is not attached yet. `uri` names a temporary file. */
export type NewFile = { uri: string; contentType: AttachmentContentType };

export type StoredFile = Pick<Attachment, 'fileId' | 'contentType'>;

/** The device's copies of attachment files: those added here, and those downloaded for viewing. */
export type LocalFiles = {
  /** Stores `files`, then calls `commit`, which must save the mutations that attach them. */
  addFiles: (
    files: readonly NewFile[],
    commit: (storedFiles: StoredFile[]) => Promise<void>,
  ) => Promise<void>;
  /** Resolves to a URI for display. Downloads the file unless the device has it. */
  loadFile: (attachment: Attachment, variant: FileVariant, signal?: AbortSignal) => Promise<string>;
  /** Resolves to null when the device does not have the original. */
  readOriginal: (fileId: string) => Promise<Bytes | null>;
  deleteUnlinkedFiles: () => Promise<void>;
  waitForWrites: () => Promise<void>;
};

type LocalFileDependencies = { replica: Replica; fileStore: FileStore; apiClient: ApiClient };

export function isNewFile(file: Attachment | NewFile): file is NewFile {
  return 'uri' in file;
}

function getFileName(fileId: string, variant: FileVariant): string {
  return `${fileId}.${variant}`;
}

export function createLocalFiles(
  { createUuid, imageEncoder }: Pick<DeviceServices, 'createUuid' | 'imageEncoder'>,
  { replica, fileStore, apiClient }: LocalFileDependencies,
): LocalFiles {
  // Keeps `deleteUnlinkedFiles` from seeing a new file before its attachment is committed.
  const mutex = new Mutex();

  async function storeFile({ uri, contentType }: NewFile, fileId: string): Promise<StoredFile> {
    await replica.runQuery((connection) => insertStoredFile(connection, fileId));
    await fileStore.copyFromUri(uri, getFileName(fileId, 'original'));
    if (contentType === 'image/jpeg') {
      const thumbnail = await imageEncoder.encodeUprightJpeg(uri, THUMBNAIL_EDGE_PIXELS);
      await fileStore.copyFromUri(thumbnail.uri, getFileName(fileId, 'thumbnail'));
    }
    return { fileId, contentType };
  }

  async function storeFiles(files: readonly NewFile[]): Promise<StoredFile[]> {
    // Attachments of one commit are ordered by ID, so ascending IDs retain the order of `files`.
    const fileIds = files.map(() => createUuid()).sort();
    const storedFiles: StoredFile[] = [];
    for (const [index, file] of files.entries()) {
      storedFiles.push(await storeFile(file, fileIds[index] as string));
    }
    return storedFiles;
  }

  async function downloadFile(
    fileId: string,
    variant: FileVariant,
    signal?: AbortSignal,
  ): Promise<void> {
    const bytes = await apiClient.requestBytes({
      method: 'GET',
      path: `/files/${fileId}/${variant}`,
      timeoutMs: FILE_TRANSFER_TIMEOUT_MS,
      signal,
    });
    await mutex.runExclusive(async () => {
      await replica.runQuery((connection) => insertStoredFile(connection, fileId));
      await fileStore.writeBytes(getFileName(fileId, variant), bytes);
    });
  }

  async function deleteUnlinkedFiles(): Promise<void> {
    for (const fileId of await replica.runQuery(listUnlinkedFileIds)) {
      for (const variant of FILE_VARIANTS) {
        await fileStore.deleteFile(getFileName(fileId, variant));
      }
      await replica.runQuery((connection) => deleteStoredFile(connection, fileId));
    }
  }

  return {
    addFiles: (files, commit) => mutex.runExclusive(async () => commit(await storeFiles(files))),
    async loadFile({ fileId, isUploaded }, variant, signal) {
      const fileName = getFileName(fileId, variant);
      if (isUploaded && !(await fileStore.hasFile(fileName))) {
        await downloadFile(fileId, variant, signal);
      }
      const uri = await fileStore.getDisplayUri(fileName);
      if (uri === null) {
        throw new Error(`The file is only on another device: fileId=${fileId}`);
      }
      return uri;
    },
    async readOriginal(fileId) {
      const fileName = getFileName(fileId, 'original');
      return (await fileStore.hasFile(fileName)) ? fileStore.readBytes(fileName) : null;
    },
    deleteUnlinkedFiles: () => mutex.runExclusive(deleteUnlinkedFiles),
    waitForWrites: () => mutex.waitForUnlock(),
  };
}
