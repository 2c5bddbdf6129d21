import type { CaptureMode } from '@inventory/core';
import { useRef, useState } from 'react';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useApiClient } from '../../session';
import { useCategoryByNameKey, useIsOffline } from '../../sync';
import type { PreparedFile } from '../camera/prepareFile';
import { useFilePickers, type FilePickers } from '../camera/useFilePickers';
import { extractFile, type Capture } from './extractFile';
import { applyCategoryCorrections } from './itemDraft';

type CaptureState = {
  filePickers: FilePickers;
  /** Null unless a file is being prepared or extracted. */
  pendingExtraction: { file?: PreparedFile } | null;
  skipExtraction: () => void;
};

/** Extracts each file that the user captures or picks, and passes it to `onCapture` in any case. */
export function useCapture(mode: CaptureMode, onCapture: (capture: Capture) => void): CaptureState {
  const { textRecognizer, imageLabeler } = useDeviceServices();
  const apiClient = useApiClient();
  const isOffline = useIsOffline();
  const categoryByNameKey = useCategoryByNameKey().data ?? new Map();
  const skipControllerRef = useRef(new AbortController());
  const [pendingExtraction, setPendingExtraction] =
    useState<CaptureState['pendingExtraction']>(null);

  async function runExtraction(file: PreparedFile): Promise<void> {
    setPendingExtraction({ file });
    const { response, failure } = await extractFile(
      { textRecognizer, imageLabeler, apiClient },
      { file, mode },
      skipControllerRef.current.signal,
    );
    onCapture({
      file: { uri: file.uri, contentType: file.contentType },
      response: response && applyCategoryCorrections(response, categoryByNameKey),
      failure: failure && isOffline ? 'offline' : failure,
    });
  }

  const filePickers = useFilePickers({
    maxImageCount: 1,
    onPreparationStart() {
      skipControllerRef.current = new AbortController();
      setPendingExtraction({});
    },
    onFile: runExtraction,
    onSettled: () => setPendingExtraction(null),
  });

  return {
    filePickers,
    pendingExtraction,
    skipExtraction: () => skipControllerRef.current.abort(),
  };
}
