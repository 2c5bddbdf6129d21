import { useState, type ReactElement } from 'react';
import { usePermission } from '../../device/usePermission';
import { CameraFallback } from './CameraFallback';
import type { CameraScreenProps } from './cameraScreenProps';
import { Viewfinder } from './Viewfinder';

/** While `isHidden`, it releases the camera and retains the flash setting. */
export function CameraScreen({
  isHidden = false,
  ...props
}: CameraScreenProps & { isHidden?: boolean }): ReactElement | null {
  const permission = usePermission('camera');
  const [isFlashOn, setIsFlashOn] = useState(false);

  if (isHidden || permission.status === undefined) {
    return null;
  }
  if (permission.status !== 'granted') {
    return (
      <CameraFallback
        {...props}
        reason={permission.status}
        onActionPress={permission.requestOrOpenSettings}
      />
    );
  }
  return <Viewfinder {...props} isFlashOn={isFlashOn} onFlashChange={setIsFlashOn} />;
}
