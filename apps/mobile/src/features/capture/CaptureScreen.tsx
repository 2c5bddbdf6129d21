import type { CaptureMode } from '@inventory/core';
import { useState, type ReactElement } from 'react';
import type { RootScreenProps } from '../../navigation';
import { CameraScreen } from '../camera/CameraScreen';
import { CaptureNotice } from './CaptureNotice';
import type { Capture } from './extractFile';
import { ExtractionScreen } from './ExtractionScreen';
import type { CaptureProgress } from './itemDraft';
import { useCapture } from './useCapture';

const INITIAL_PROGRESS: CaptureProgress = { addedCount: 0, room: null };

export function CaptureScreen({ route, navigation }: RootScreenProps<'Capture'>): ReactElement {
  const progress = route.params ?? INITIAL_PROGRESS;
  const [mode, setMode] = useState<CaptureMode>('item');
  const { filePickers, pendingExtraction, skipExtraction } = useCapture(mode, openForm);

  function openForm(capture: Capture): void {
    // The user can close the screen during the extraction.
    if (!navigation.isFocused()) {
      return;
    }
    if (mode === 'receipt') {
      navigation.navigate('ReceiptForm', { capture });
    } else {
      navigation.navigate('CapturedItemForm', { capture, progress });
    }
  }

  return (
    <>
      <CameraScreen
        isHidden={pendingExtraction !== null}
        title="Add by photo"
        mode={mode}
        onModeChange={setMode}
        notice={<CaptureNotice {...progress} />}
        filePickers={filePickers}
        onClose={() => navigation.goBack()}
      />
      {pendingExtraction && (
        <ExtractionScreen mode={mode} file={pendingExtraction.file} onSkip={skipExtraction} />
      )}
    </>
  );
}
