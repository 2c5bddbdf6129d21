import type { CaptureMode } from '@inventory/core';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, NavigationHeader, ScreenStatusBar, Text } from '../../components';
import type { CameraHandle, CameraState } from '../../device/deviceServices';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { applyOpacity, createThemedStyles, useAppTheme } from '../../theme';
import { CameraFallback } from './CameraFallback';
import type { CameraScreenProps } from './cameraScreenProps';
import { FrameGuide } from './FrameGuide';
import { ModeToggle } from './ModeToggle';
import { ShutterRow } from './ShutterRow';

/** Keeps the controls legible over a white scene. */
const SCRIM_OPACITY = 0.72;

const HINT_BY_MODE: Record<CaptureMode, string> = {
  item: 'Include its label or price tag if you can',
  receipt: 'Fit the whole receipt in the frame',
};

type ViewfinderProps = CameraScreenProps & {
  isFlashOn: boolean;
  onFlashChange: (isFlashOn: boolean) => void;
};

function useIsCameraActive(): boolean {
  const { foreground } = useDeviceServices();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => foreground.subscribe(setIsForeground), [foreground]);
  return useIsFocused() && isForeground;
}

export function Viewfinder({ isFlashOn, onFlashChange, ...props }: ViewfinderProps): ReactElement {
  const { mode, onModeChange, notice, filePickers, onClose } = props;
  const { camera, haptics } = useDeviceServices();
  const { spacing } = useAppTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isActive = useIsCameraActive();
  // Null until the camera has started.
  const [cameraState, setCameraState] = useState<CameraState | null>(null);
  const cameraRef = useRef<CameraHandle>(null);

  const capture = useMutation({
    mutationFn: (handle: CameraHandle) => handle.capturePhoto({ isFlashOn }),
  });

  function handleShutterPress(): void {
    if (cameraRef.current) {
      haptics.playFeedback('light');
      capture.mutate(cameraRef.current, { onSuccess: (uri) => filePickers.submitPhoto(uri) });
    }
  }

  if (cameraState?.status === 'unavailable') {
    return (
      <CameraFallback {...props} reason="unavailable" onActionPress={() => setCameraState(null)} />
    );
  }

  const flashButton = cameraState?.hasFlash && (
    <IconButton
      icon={isFlashOn ? Zap : ZapOff}
      variant="onHero"
      accessibilityLabel={isFlashOn ? 'Turn flash off' : 'Turn flash on'}
      onPress={() => onFlashChange(!isFlashOn)}
    />
  );

  return (
    <View style={styles.screen}>
      <ScreenStatusBar style="light" />
      <camera.View
        ref={cameraRef}
        isActive={isActive}
        onStateChange={setCameraState}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.scrim, { paddingTop: insets.top }]}>
        <NavigationHeader leading="close" isOnHero onBack={onClose} trailing={flashButton} />
        {notice}
      </View>
      <FrameGuide isSquare={mode === 'item'} />
      <View style={[styles.scrim, styles.controls, { paddingBottom: insets.bottom + spacing.lg }]}>
        <Text color="onHero" align="center" aria-live="polite">
          {capture.isError ? 'That photo didn’t work. Try again.' : HINT_BY_MODE[mode]}
        </Text>
        {onModeChange && <ModeToggle mode={mode} onChange={onModeChange} isOnHero />}
        <ShutterRow
          mode={mode}
          filePickers={filePickers}
          isShutterDisabled={cameraState === null || capture.isPending}
          onShutterPress={handleShutterPress}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.photoBackdrop },
  scrim: { backgroundColor: applyOpacity(colors.photoBackdrop, SCRIM_OPACITY) },
  controls: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
}));
