import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DISABLED_STYLE, IconButton, PressableOpacity } from '../../components';
import { createThemedStyles, MIN_TOUCH_SIZE } from '../../theme';
import type { CameraScreenProps } from './cameraScreenProps';

const SHUTTER_SIZE = 76;

type ShutterRowProps = Pick<CameraScreenProps, 'mode' | 'filePickers'> & {
  isShutterDisabled: boolean;
  onShutterPress: () => void;
};

export function ShutterRow({
  mode,
  filePickers,
  isShutterDisabled,
  onShutterPress,
}: ShutterRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconButton
        icon={Images}
        variant="onHero"
        accessibilityLabel="Choose from library"
        onPress={filePickers.pickFromLibrary}
      />
      <PressableOpacity
        aria-label="Take photo"
        disabled={isShutterDisabled}
        onPress={onShutterPress}
        style={styles.shutter}
      >
        <View style={[styles.disc, isShutterDisabled && DISABLED_STYLE]} />
      </PressableOpacity>
      <View style={styles.trailing}>
        {mode === 'receipt' && (
          <IconButton
            icon={FileText}
            variant="onHero"
            accessibilityLabel="Choose a PDF"
            onPress={filePickers.pickFromFiles}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: '100%',
    maxWidth: 292,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 4,
    borderWidth: 4,
    borderRadius: radius.pill,
    borderColor: colors.onHero,
  },
  disc: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.onHero },
  trailing: { width: MIN_TOUCH_SIZE },
}));
