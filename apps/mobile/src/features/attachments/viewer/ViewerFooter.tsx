import type { Attachment } from '@inventory/core';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Banner, TextLink } from '../../../components';
import { createThemedStyles } from '../../../theme';
import { useRefusedUpload, useRetryRefusedUploads } from '../../../uploads';
import { describeRefusal } from '../describeRefusal';
import { useUploadStatus } from '../useUploadStatus';
import { useShareAttachment } from './useShareAttachment';

const SHARE_LINK_BY_CONTENT_TYPE = {
  'image/jpeg': { label: 'Share', icon: Share },
  'application/pdf': { label: 'Open PDF', icon: ExternalLink },
};

export function ViewerFooter({ attachment }: { attachment: Attachment }): ReactElement {
  const styles = useStyles();
  const uploadStatus = useUploadStatus(attachment);
  const refusedUpload = useRefusedUpload(attachment);
  const retryUploads = useRetryRefusedUploads();
  const share = useShareAttachment();
  const shareLink = SHARE_LINK_BY_CONTENT_TYPE[attachment.contentType];

  return (
    <View style={styles.footer}>
      {refusedUpload && (
        <Banner
          tone="negative"
          icon={CloudAlert}
          message={`Only this phone has it. ${describeRefusal(refusedUpload.refusalCode)}`}
          action={{ label: 'Try again', onPress: retryUploads }}
        />
      )}
      <View style={styles.actions}>
        {uploadStatus && !refusedUpload && (
          <View>
            <Badge {...uploadStatus} tone="onHero" />
          </View>
        )}
        <TextLink
          label={share.isPending ? 'Opening…' : shareLink.label}
          icon={shareLink.icon}
          color="heroAccent"
          onPress={() => share.isPending || share.mutate(attachment)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
}));
