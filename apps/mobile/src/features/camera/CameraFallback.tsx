import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { Button, EmptyState, NavigationHeader, Screen } from '../../components';
import type { CameraScreenProps } from './cameraScreenProps';
import { ModeToggle } from './ModeToggle';

const CONTENT_BY_REASON = {
  undetermined: {
    icon: Camera,
    title: 'Use your camera',
    message: 'Photograph your items and receipts, and keep them as proof. Only you can see them.',
    actionLabel: 'Continue',
  },
  denied: {
    icon: CameraOff,
    title: 'Camera access is off',
    message:
      'Turn it on in Settings to photograph items and receipts, or use a photo you already have.',
    actionLabel: 'Open Settings',
  },
  unavailable: {
    icon: CameraOff,
    title: 'No camera available',
    message: 'This device has no camera, or another app is using it. You can still choose a photo.',
    actionLabel: 'Try again',
  },
};

type CameraFallbackProps = CameraScreenProps & {
  reason: keyof typeof CONTENT_BY_REASON;
  onActionPress: () => void;
};

/** Says why there is no viewfinder, and offers the other sources of a file. */
export function CameraFallback({
  title,
  mode,
  onModeChange,
  filePickers,
  onClose,
  reason,
  onActionPress,
}: CameraFallbackProps): ReactElement {
  const { actionLabel, ...content } = CONTENT_BY_REASON[reason];
  return (
    <Screen header={<NavigationHeader title={title} leading="close" onBack={onClose} />}>
      {onModeChange && <ModeToggle mode={mode} onChange={onModeChange} />}
      <EmptyState {...content}>
        <Button label={actionLabel} onPress={onActionPress} />
        <Button
          label="Choose from library"
          icon={Images}
          variant="tonal"
          onPress={filePickers.pickFromLibrary}
        />
        {mode === 'receipt' && (
          <Button
            label="Choose a PDF"
            icon={FileText}
            variant="text"
            onPress={filePickers.pickFromFiles}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
