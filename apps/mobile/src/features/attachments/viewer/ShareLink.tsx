import type { Attachment } from '@inventory/core';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { TextLink } from '../../../components';
import { useFileUri } from '../../../uploads';
import { useShareAttachment } from './useShareAttachment';

const LINK_BY_CONTENT_TYPE = {
  'image/jpeg': { label: 'Share', icon: Share },
  'application/pdf': { label: 'Open PDF', icon: ExternalLink },
};

type ShareLinkProps = { attachment: Attachment };

export function ShareLink({ attachment }: ShareLinkProps): ReactElement {
  const share = useShareAttachment();
  const { label, icon } = LINK_BY_CONTENT_TYPE[attachment.contentType];
  return (
    <TextLink
      label={share.isPending ? 'Opening…' : label}
      icon={icon}
      color="heroAccent"
      onPress={() => share.isPending || share.mutate(attachment)}
    />
  );
}

/** For a file that is not uploaded. Renders nothing unless this device has the file. */
export function LocalShareLink({ attachment }: ShareLinkProps): ReactElement | null {
  const { uri } = useFileUri(attachment, 'original');
  return uri === undefined ? null : <ShareLink attachment={attachment} />;
}
