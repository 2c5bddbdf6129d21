import CloudOff from 'lucide-react-native/icons/cloud-off';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import type { Capture } from './extractFile';

export function ExtractionFailureBanner({ capture }: { capture: Capture }): ReactElement | null {
  const { failure, file, response } = capture;
  if (failure === null) {
    return null;
  }
  const fileType = file.contentType === 'image/jpeg' ? 'photo' : 'PDF';
  const reasonByFailure = {
    offline: `Needs connection to read this ${fileType}.`,
    timeout: `Reading this ${fileType} took too long.`,
    unreadable: `We couldn’t ${response ? 'find an item in' : 'read'} this ${fileType}.`,
  };
  return (
    <Banner
      tone="warning"
      icon={failure === 'offline' ? CloudOff : ScanText}
      message={`${reasonByFailure[failure]} It’s attached, so just fill in the details.`}
    />
  );
}
