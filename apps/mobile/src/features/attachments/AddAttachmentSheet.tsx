import type { Attachment } from '@inventory/core';
import type { ReactElement } from 'react';
import { showErrorToast, type SheetVisibilityProps } from '../../components';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { getSaveErrorMessage } from '../../forms';
import { useAttachments } from '../../sync';
import { useCommitWithFiles, type NewFile } from '../../uploads';
import { AddFileSheet } from './AddFileSheet';

type AddAttachmentSheetProps = SheetVisibilityProps & Pick<Attachment, 'kind' | 'parentId'>;

/** Attaches each chosen file to a saved asset or purchase at once. */
export function AddAttachmentSheet({
  kind,
  parentId,
  ...sheetProps
}: AddAttachmentSheetProps): ReactElement {
  const { haptics } = useDeviceServices();
  const commitWithFiles = useCommitWithFiles();
  const fileCount = useAttachments(parentId).data?.length ?? 0;

  async function attachFile(file: NewFile): Promise<void> {
    try {
      await commitWithFiles([file], (storedFiles) =>
        storedFiles.map((storedFile) => ({
          type: 'addAttachment',
          attachment: { ...storedFile, kind, parentId },
        })),
      );
      haptics.playFeedback('success');
    } catch (error) {
      showErrorToast(getSaveErrorMessage(error));
    }
  }

  return <AddFileSheet {...sheetProps} kind={kind} fileCount={fileCount} onFile={attachFile} />;
}
