import type { Attachment } from '@inventory/core';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../components';
import { createThemedStyles } from '../../theme';
import type { NewFile } from '../../uploads';
import { AttachmentImage } from './AttachmentImage';

type FileThumbnailProps = {
  file: Attachment | NewFile;
  iconSize?: number;
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
  /** Drawn over the image. */
  children?: ReactNode;
};

/** Shows an icon for a PDF, and for an image that has not loaded. */
export function FileThumbnail({
  file,
  iconSize = 22,
  style,
  children,
}: FileThumbnailProps): ReactElement {
  const styles = useStyles();
  const isImage = file.contentType === 'image/jpeg';
  return (
    <View aria-hidden style={[styles.thumbnail, style]}>
      <Icon icon={isImage ? ImageIcon : FileText} size={iconSize} color="textSecondary" />
      {isImage && <AttachmentImage file={file} variant="thumbnail" />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
}));
