import type { CaptureMode } from '@inventory/core';
import type { ReactNode } from 'react';
import type { FilePickers } from './useFilePickers';

export type CameraScreenProps = {
  /** Shown only when there is no viewfinder. */
  title: string;
  mode: CaptureMode;
  /** Without it, `mode` is fixed. */
  onModeChange?: (mode: CaptureMode) => void;
  /** Shown under the viewfinder's header. */
  notice?: ReactNode;
  filePickers: FilePickers;
  onClose: () => void;
};
