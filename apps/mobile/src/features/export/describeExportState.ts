import { ApiError, getApiErrorMessage, hasApiErrorCode } from '../../api';
import type { Formatters } from '../../formatting';
import { isFileWriteError } from './downloadExport';
import type { ExportState } from './useExport';

const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1_000_000;

// The bar advances by step until the download starts, and then by byte.
const SYNCING_FRACTION = 0.1;
const RENDERING_FRACTION = 0.35;
const DOWNLOAD_START_FRACTION = 0.5;

type StateDescription = {
  title: string;
  message: string;
  /** From 0 to 1 while the export is running. */
  fraction?: number;
};

function formatSize(sizeBytes: number, { formatNumber }: Formatters): string {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? `${formatNumber(Math.ceil(sizeBytes / BYTES_PER_KILOBYTE))} KB`
    : `${formatNumber(Number((sizeBytes / BYTES_PER_MEGABYTE).toFixed(1)))} MB`;
}

function describeFailure(error: unknown, noun: string): StateDescription {
  if (isFileWriteError(error) || !(error instanceof ApiError)) {
    return {
      title: `Couldn’t save your ${noun}`,
      message: 'Your phone may be out of space. Free some up and try again.',
    };
  }
  if (hasApiErrorCode(error, 'network_error')) {
    return { title: 'Needs connection', message: 'Check that you’re online and try again.' };
  }
  return { title: `Couldn’t create your ${noun}`, message: getApiErrorMessage(error) };
}

/** @param noun - What is being exported, such as "report". */
export function describeExportState(
  state: ExportState,
  noun: string,
  formatters: Formatters,
): StateDescription {
  const title = `Creating your ${noun}`;
  switch (state.status) {
    case 'syncing':
      return { title, message: 'Sending your latest changes…', fraction: SYNCING_FRACTION };
    case 'rendering':
      return { title, message: 'Putting it together…', fraction: RENDERING_FRACTION };
    case 'downloading': {
      const { receivedBytes, totalBytes } = state;
      const totalText = totalBytes ? ` of ${formatSize(totalBytes, formatters)}` : '';
      const receivedFraction = totalBytes ? receivedBytes / totalBytes : 0;
      return {
        title,
        message: `Downloaded ${formatSize(receivedBytes, formatters)}${totalText}`,
        fraction: DOWNLOAD_START_FRACTION + (1 - DOWNLOAD_START_FRACTION) * receivedFraction,
      };
    }
    case 'unsent':
      return {
        title: `${formatters.formatCount(state.unsentChangeCount, 'change')} not sent yet`,
        message: `Edits and photos that are only on this phone would be missing from your ${noun}.`,
      };
    case 'done':
      return {
        title: `Your ${noun} is ready`,
        message: `${state.fileName}\n${formatSize(state.sizeBytes, formatters)}`,
      };
    case 'failed':
      return describeFailure(state.error, noun);
  }
}
