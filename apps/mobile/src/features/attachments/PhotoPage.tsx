import type { Attachment } from '@inventory/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, PressableOpacity } from '../../components';
import { joinDetails } from '../../formatting';
import { createThemedStyles } from '../../theme';
import { AttachmentImage } from './AttachmentImage';
import { FileThumbnail } from './FileThumbnail';
import { useOpenViewer } from './useOpenViewer';
import { useUploadStatus } from './useUploadStatus';

type PhotoPageProps = {
  photo: Attachment;
  label: string;
  width: number;
  /** Only the current page downloads and decodes its original. */
  isCurrent: boolean;
};

export function PhotoPage({ photo, label, width, isCurrent }: PhotoPageProps): ReactElement {
  const styles = useStyles();
  const openViewer = useOpenViewer();
  const uploadStatus = useUploadStatus(photo);
  return (
    <PressableOpacity
      aria-label={joinDetails(label, uploadStatus?.label)}
      onPress={() => openViewer(photo)}
    >
      <FileThumbnail file={photo} iconSize={40} style={[styles.photo, { width }]}>
        {isCurrent && <AttachmentImage file={photo} variant="original" />}
      </FileThumbnail>
      {uploadStatus && (
        <View style={styles.status}>
          <Badge {...uploadStatus} />
        </View>
      )}
    </PressableOpacity>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  photo: { aspectRatio: 4 / 3 },
  status: { position: 'absolute', top: spacing.md, left: spacing.md },
}));
