import { useState, type ReactElement } from 'react';
import type { CameraState } from '../../device/deviceServices';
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
  const [cameraState, setCameraState] = useState<CameraState | null>(null);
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
  if (cameraState?.status === 'unavailable') {
    return (
      <CameraFallback {...props} reason="unavailable" onActionPress={() => setCameraState(null)} />
    );
  }
  return (
    <Viewfinder
      {...props}
      cameraState={cameraState}
      onCameraStateChange={setCameraState}
      isFlashOn={isFlashOn}
      onFlashChange={setIsFlashOn}
    />
  );
}
