import type { Attachment } from '@inventory/core';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { Tone } from '../../components';
import { useRefusedUpload } from '../../uploads';

type UploadStatus = { label: string; icon: LucideIcon; tone: Tone };

const PENDING_STATUS: UploadStatus = {
  label: 'Upload pending',
  icon: CloudUpload,
  tone: 'neutral',
};
const REFUSED_STATUS: UploadStatus = { label: 'Not uploaded', icon: CloudAlert, tone: 'negative' };

/** Returns null once the server has the file. */
export function useUploadStatus(attachment: Attachment): UploadStatus | null {
  const refusedUpload = useRefusedUpload(attachment);
  if (attachment.isUploaded) {
    return null;
  }
  return refusedUpload ? REFUSED_STATUS : PENDING_STATUS;
}
