import { MIME_TYPE_BY_EXPORT_FORMAT, type ExportRequest } from '@inventory/core';
import { ApiError, type ApiClient } from '../../api';
import type { Sharing, SharedFile } from '../../device/deviceServices';
import type { UserSession } from '../../session/userSession';

/** An archive can be several gigabytes, and the user can cancel at any time. */
const EXPORT_TIMEOUT_MS = 3 * 60 * 60 * 1000;

export type DownloadProgress = { receivedBytes: number; totalBytes: number | null };

type DownloadOptions = {
  request: ExportRequest;
  fileName: string;
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
};

class FileWriteError extends Error {
  override readonly name = 'FileWriteError';
}

export function isFileWriteError(error: unknown): boolean {
  return error instanceof ApiError && error.cause instanceof FileWriteError;
}

/** Sends the device's edits and files. Resolves to the number that the server still lacks. */
export async function sendUnsentChanges({
  syncEngine,
  uploader,
  replica,
}: UserSession): Promise<number> {
  if ((await syncEngine.runSync()) === 'offline') {
    throw new ApiError({ code: 'network_error', message: 'Sync failed: outcome=offline' });
  }
  await uploader.runUploads();
  return replica.stateStore.getState().unsentChangeCount;
}

/** Appends each chunk of the response to a file, so that the export is never in memory as a whole. */
export async function downloadExport(
  apiClient: ApiClient,
  sharing: Sharing,
  { request, fileName, signal, onProgress }: DownloadOptions,
): Promise<{ file: SharedFile; sizeBytes: number }> {
  const mimeType = MIME_TYPE_BY_EXPORT_FORMAT[request.format];
  const file = await sharing.createFile({ name: fileName, mimeType });
  let receivedBytes = 0;
  await apiClient.requestChunks(
    { method: 'POST', path: '/exports', json: request, timeoutMs: EXPORT_TIMEOUT_MS, signal },
    (chunk, totalBytes) => {
      try {
        file.appendBytes(chunk);
      } catch (cause) {
        throw new FileWriteError(`Append failed: receivedBytes=${receivedBytes}`, { cause });
      }
      receivedBytes += chunk.length;
      onProgress({ receivedBytes, totalBytes });
    },
  );
  return { file, sizeBytes: receivedBytes };
}
