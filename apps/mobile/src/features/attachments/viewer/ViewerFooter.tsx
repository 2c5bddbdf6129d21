import type { Attachment } from '@inventory/core';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Banner } from '../../../components';
import { createThemedStyles } from '../../../theme';
import { useRefusedUpload, useRetryRefusedUploads } from '../../../uploads';
import { describeRefusal } from '../describeRefusal';
import { useUploadStatus } from '../useUploadStatus';
import { LocalShareLink, ShareLink } from './ShareLink';

export function ViewerFooter({ attachment }: { attachment: Attachment }): ReactElement {
  const styles = useStyles();
  const uploadStatus = useUploadStatus(attachment);
  const refusedUpload = useRefusedUpload(attachment);
  const retryUploads = useRetryRefusedUploads();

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
        {attachment.isUploaded ? (
          <ShareLink attachment={attachment} />
        ) : (
          <LocalShareLink attachment={attachment} />
        )}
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
