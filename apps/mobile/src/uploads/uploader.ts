import type { Attachment } from '@inventory/core';
import { Mutex } from 'async-mutex';
import { ApiError, type ApiClient, type ApiFailureCode } from '../api';
import { listDirtyRows } from '../database/dirtyRowRepository';
import type { DatabaseOperation } from '../database/localDatabase';
import { getSyncState } from '../database/syncStateRepository';
import {
  clearRefusals,
  deleteObsoleteUploads,
  deleteUpload,
  listReadyUploads,
  saveRefusal,
} from '../database/uploadRepository';
import type { SqlDatabase } from '../device/deviceServices';
import type { Replica } from '../sync/replica';
import { FILE_TRANSFER_TIMEOUT_MS, type LocalFiles } from './localFiles';

const REFUSAL_CODES: readonly ApiFailureCode[] = [
  'invalid_request',
  'payload_too_large',
  'image_too_large',
  'storage_limit_exceeded',
  'unsupported_file_type',
  'unreadable_file',
];

/** A `failed` upload stays in the queue for the next run. */
type UploadOutcome = 'uploaded' | 'refused' | 'failed';

export type Uploader = {
  /** Attempts each queued file once. It is independent of sync, so it never delays an edit. */
  runUploads: () => Promise<UploadOutcome[]>;
  /** Returns every refused upload to the queue. */
  clearRefusals: () => Promise<void>;
  /** Aborts the running upload, waits for it to end and refuses later runs. */
  stop: () => Promise<void>;
};

/** While this is false, an attachment that the device lacks can still exist on the server. */
async function hasConfirmedRows(connection: SqlDatabase): Promise<boolean> {
  const { cursor } = await getSyncState(connection);
  const hasLastPage = cursor?.rowId === null;
  return hasLastPage && (await listDirtyRows(connection, 1)).length === 0;
}

export function createUploader(
  replica: Replica,
  apiClient: ApiClient,
  localFiles: LocalFiles,
): Uploader {
  const mutex = new Mutex();
  const stopController = new AbortController();
  const { signal } = stopController;

  function updateQueue(operation: DatabaseOperation<void>): Promise<void> {
    return replica.runTransaction(async (connection) => {
      await operation(connection);
      return [];
    });
  }

  async function sendFile({ fileId, contentType }: Attachment): Promise<void> {
    const bytes = await localFiles.readOriginal(fileId);
    // After `enqueueStoredFiles`, the queue can name a file of which the device has only a thumbnail.
    if (bytes) {
      await apiClient.sendRequest({
        method: 'PUT',
        path: `/files/${fileId}`,
        file: { bytes, contentType },
        timeoutMs: FILE_TRANSFER_TIMEOUT_MS,
        signal,
      });
    }
  }

  async function attemptUpload(attachment: Attachment): Promise<UploadOutcome> {
    try {
      await sendFile(attachment);
      await updateQueue((connection) => deleteUpload(connection, attachment.fileId));
      return 'uploaded';
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      if (!REFUSAL_CODES.includes(error.code)) {
        return 'failed';
      }
      await updateQueue((connection) => saveRefusal(connection, attachment.fileId, error.code));
      return 'refused';
    }
  }

  async function attemptUploads(): Promise<UploadOutcome[]> {
    await updateQueue(async (connection) => {
      if (await hasConfirmedRows(connection)) {
        await deleteObsoleteUploads(connection);
      }
    });
    await localFiles.deleteUnlinkedFiles();
    const outcomes: UploadOutcome[] = [];
    for (const attachment of await replica.runQuery(listReadyUploads)) {
      outcomes.push(signal.aborted ? 'failed' : await attemptUpload(attachment));
    }
    return outcomes;
  }

  function reportDeviceError(error: unknown): UploadOutcome[] {
    console.error('Uploads failed on the device', error);
    return ['failed'];
  }

  return {
    runUploads: () =>
      mutex.runExclusive(() => (signal.aborted ? [] : attemptUploads().catch(reportDeviceError))),
    clearRefusals: () => updateQueue(clearRefusals),
    async stop() {
      stopController.abort();
      await mutex.waitForUnlock();
    },
  };
}
