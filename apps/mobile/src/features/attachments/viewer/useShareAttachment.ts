import type { Attachment, AttachmentContentType } from '@inventory/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getApiErrorMessage } from '../../../api';
import { showErrorToast } from '../../../components';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { useUserSession } from '../../../session';

const EXTENSION_BY_CONTENT_TYPE: Record<AttachmentContentType, string> = {
  'image/jpeg': 'jpg',
  'application/pdf': 'pdf',
};

/** The share sheet is also how the system opens a PDF. */
export function useShareAttachment(): UseMutationResult<void, Error, Attachment> {
  const { sharing } = useDeviceServices();
  const { localFiles } = useUserSession();

  async function shareAttachment(attachment: Attachment): Promise<void> {
    const { kind, fileId, contentType, isUploaded } = attachment;
    if (isUploaded) {
      await localFiles.loadFile(attachment, 'original');
    }
    const bytes = await localFiles.readOriginal(fileId);
    if (bytes === null) {
      showErrorToast('Your other device hasn’t uploaded this yet.');
      return;
    }
    const name = `${kind}.${EXTENSION_BY_CONTENT_TYPE[contentType]}`;
    const file = await sharing.createFile({ name, mimeType: contentType });
    file.appendBytes(bytes);
    await file.share();
  }

  return useMutation({
    mutationFn: shareAttachment,
    onError: (error) => showErrorToast(getApiErrorMessage(error)),
  });
}
