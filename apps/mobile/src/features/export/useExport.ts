import { createExportFileName, type ExportRequest } from '@inventory/core';
import { useEffect, useRef, useState } from 'react';
import { showErrorToast } from '../../components';
import type { SharedFile } from '../../device/deviceServices';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useToday, useUserSession } from '../../session';
import { downloadExport, sendUnsentChanges, type DownloadProgress } from './downloadExport';

/** A fast connection delivers hundreds of chunks a second. */
const PROGRESS_INTERVAL_MS = 100;

export type ExportState =
  | { status: 'syncing' }
  | { status: 'unsent'; unsentChangeCount: number }
  | { status: 'rendering' }
  | ({ status: 'downloading' } & DownloadProgress)
  | { status: 'done'; fileName: string; sizeBytes: number; shareFile: () => void }
  | { status: 'failed'; error: unknown };

type ExportOptions = { shouldSync: boolean };

type Exporter = {
  /** Null when no export has been started, and after `resetExport`. */
  state: ExportState | null;
  startExport: (request: ExportRequest, options: ExportOptions) => void;
  /** Also cancels a running export. */
  resetExport: () => void;
};

export function useExport(): Exporter {
  const { sharing, haptics } = useDeviceServices();
  const session = useUserSession();
  const today = useToday();
  const [state, setState] = useState<ExportState | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function shareFile(file: SharedFile): void {
    file.share().catch(() => showErrorToast('Couldn’t open sharing. Try again.'));
  }

  function createProgressHandler(signal: AbortSignal): (progress: DownloadProgress) => void {
    let updateTimeMs = -Infinity;
    return (progress) => {
      if (!signal.aborted && performance.now() - updateTimeMs >= PROGRESS_INTERVAL_MS) {
        updateTimeMs = performance.now();
        setState({ status: 'downloading', ...progress });
      }
    };
  }

  async function downloadAndShare(request: ExportRequest, signal: AbortSignal): Promise<void> {
    setState({ status: 'rendering' });
    const fileName = createExportFileName(request.format, request.lossDate ?? today);
    const options = { request, fileName, signal, onProgress: createProgressHandler(signal) };
    const { file, sizeBytes } = await downloadExport(session.apiClient, sharing, options);
    if (!signal.aborted) {
      setState({ status: 'done', fileName, sizeBytes, shareFile: () => shareFile(file) });
      haptics.playFeedback('success');
      shareFile(file);
    }
  }

  async function syncAndExport(request: ExportRequest, signal: AbortSignal): Promise<void> {
    setState({ status: 'syncing' });
    const unsentChangeCount = await sendUnsentChanges(session);
    if (signal.aborted) {
      return;
    }
    if (unsentChangeCount > 0) {
      setState({ status: 'unsent', unsentChangeCount });
    } else {
      await downloadAndShare(request, signal);
    }
  }

  function startExport(request: ExportRequest, { shouldSync }: ExportOptions): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const runExport = shouldSync ? syncAndExport : downloadAndShare;
    runExport(request, signal).catch((error: unknown) => {
      if (!signal.aborted) {
        setState({ status: 'failed', error });
      }
    });
  }

  function resetExport(): void {
    controllerRef.current?.abort();
    setState(null);
  }

  return { state, startExport, resetExport };
}
