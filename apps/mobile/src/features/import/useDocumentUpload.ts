import { MAX_IMPORT_BYTES, type ImportDraft } from '@inventory/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { ApiError } from '../../api';
import type { PickedDocument } from '../../device/deviceServices';
import { useApiClient } from '../../session';

/** Long enough for the largest file on a slow mobile connection. */
const UPLOAD_TIMEOUT_MS = 300_000;

type DocumentUpload = {
  upload: UseMutationResult<ImportDraft, Error, PickedDocument>;
  cancelUpload: () => void;
};

/** An abandoned upload is aborted, because its draft would replace that of a later file. */
export function useDocumentUpload(): DocumentUpload {
  const apiClient = useApiClient();
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function sendDocument({
    name,
    sizeBytes,
    readBytes,
  }: PickedDocument): Promise<ImportDraft> {
    if (sizeBytes > MAX_IMPORT_BYTES) {
      const message = `Expected sizeBytes <= ${MAX_IMPORT_BYTES}: sizeBytes=${sizeBytes}`;
      throw new ApiError({ code: 'payload_too_large', message });
    }
    const controller = new AbortController();
    controllerRef.current = controller;
    return apiClient.requestJson<ImportDraft>({
      method: 'POST',
      path: `/imports?fileName=${encodeURIComponent(name)}`,
      file: { bytes: await readBytes(), contentType: 'application/octet-stream' },
      timeoutMs: UPLOAD_TIMEOUT_MS,
      signal: controller.signal,
    });
  }

  const upload = useMutation({ mutationFn: sendDocument });

  function cancelUpload(): void {
    controllerRef.current?.abort();
    upload.reset();
  }

  return { upload, cancelUpload };
}
