import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useRefusedUploads } from '../../uploads';
import { describeRefusal } from './describeRefusal';
import { useOpenViewer } from './useOpenViewer';

/** Leads to the oldest refused file, where the user can retry, share or delete it. */
export function RefusedUploadBanner(): ReactElement | null {
  const openViewer = useOpenViewer();
  const refusedUploads = useRefusedUploads();
  const [refusedUpload] = refusedUploads;

  if (!refusedUpload) {
    return null;
  }
  const { attachment, refusalCode } = refusedUpload;
  const files =
    refusedUploads.length > 1 ? `${refusedUploads.length} files` : `a ${attachment.kind}`;
  return (
    <Banner
      tone="negative"
      icon={CloudAlert}
      message={`Couldn’t upload ${files}. ${describeRefusal(refusalCode)}`}
      action={{ label: 'View', onPress: () => openViewer(attachment) }}
    />
  );
}
