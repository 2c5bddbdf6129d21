import type { Attachment, AttachmentKind } from '@inventory/core';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { ConfirmSheet, IconButton, useCloseAndRun, useSheet } from '../../../components';
import { useCommitWithToast } from '../../asset/useCommitWithToast';

const WARNING_BY_KIND: Record<AttachmentKind, string> = {
  photo: 'It will be deleted from all your devices. This can’t be undone.',
  receipt: 'Every item bought with it will lose this proof. This can’t be undone.',
};

export function DeleteAttachmentButton({ attachment }: { attachment: Attachment }): ReactElement {
  const sheet = useSheet();
  const closeAndRun = useCloseAndRun(sheet.close);
  const commitWithToast = useCommitWithToast();
  const { kind, parentId, fileId } = attachment;

  function deleteAttachment(): void {
    // Deleting the last attachment closes the screen that presents the sheet.
    closeAndRun(() =>
      commitWithToast(
        { type: 'deleteAttachment', attachment: { kind, parentId, fileId } },
        'Deleted',
      ),
    );
  }

  return (
    <>
      <IconButton
        icon={Trash2}
        variant="onHero"
        accessibilityLabel={`Delete ${kind}`}
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet.props}
        icon={Trash2}
        title={`Delete this ${kind}?`}
        message={WARNING_BY_KIND[kind]}
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteAttachment}
      />
    </>
  );
}
