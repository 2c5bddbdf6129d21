import { MAX_ATTACHMENTS_PER_PARENT, type AttachmentKind } from '@inventory/core';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Modal } from 'react-native';
import {
  Banner,
  BottomSheet,
  ListGroup,
  ListRow,
  useCloseAndRun,
  type Action,
  type SheetVisibilityProps,
} from '../../components';
import { USER_MESSAGE_BY_ERROR_CODE } from '../../forms';
import type { NewFile } from '../../uploads';
import { CameraScreen } from '../camera/CameraScreen';
import { useFilePickers } from '../camera/useFilePickers';

type AddFileSheetProps = SheetVisibilityProps & {
  kind: AttachmentKind;
  /** The number of files that the asset or purchase already has. */
  fileCount: number;
  onFile: (file: NewFile) => Promise<void> | void;
  /** Drawn above the sources. */
  children?: ReactNode;
};

/** Offers the camera, the photo library and, for a receipt, the phone's files. */
export function AddFileSheet({
  kind,
  fileCount,
  onFile,
  children,
  ...sheetProps
}: AddFileSheetProps): ReactElement {
  const closeAndRun = useCloseAndRun(sheetProps.onClose);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const closeCamera = (): void => setIsCameraOpen(false);
  const remainingCount = MAX_ATTACHMENTS_PER_PARENT - fileCount;
  const filePickers = useFilePickers({
    maxImageCount: remainingCount,
    onPreparationStart: closeCamera,
    onFile,
    // On Android, a Modal is a separate window that covers the toast.
    onError: closeCamera,
  });
  const title = `Add a ${kind}`;

  function renderSource({ label, icon, onPress }: Action): ReactElement {
    return <ListRow title={label} icon={icon} isLarge onPress={() => closeAndRun(onPress)} />;
  }

  return (
    <>
      <BottomSheet {...sheetProps} title={title}>
        {children}
        {remainingCount > 0 ? (
          <ListGroup>
            {renderSource({
              label: 'Take a photo',
              icon: Camera,
              onPress: () => setIsCameraOpen(true),
            })}
            {renderSource({
              label: 'Choose from library',
              icon: Images,
              onPress: filePickers.pickFromLibrary,
            })}
            {kind === 'receipt' &&
              renderSource({
                label: 'Choose a PDF',
                icon: FileText,
                onPress: filePickers.pickFromFiles,
              })}
          </ListGroup>
        ) : (
          <Banner icon={Info} message={USER_MESSAGE_BY_ERROR_CODE.too_many_attachments} />
        )}
      </BottomSheet>
      <Modal
        visible={isCameraOpen}
        animationType="slide"
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={closeCamera}
      >
        <CameraScreen
          title={title}
          mode={kind === 'photo' ? 'item' : 'receipt'}
          filePickers={filePickers}
          onClose={closeCamera}
        />
      </Modal>
    </>
  );
}
