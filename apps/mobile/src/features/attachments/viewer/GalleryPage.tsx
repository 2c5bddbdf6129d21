import type { Attachment } from '@inventory/core';
import type { ImageLoadEventData } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { IconTile, Text } from '../../../components';
import { createThemedStyles, useAppTheme } from '../../../theme';
import { isNewFile, useFileUri, type NewFile } from '../../../uploads';
import { AttachmentImage } from '../AttachmentImage';

type Placeholder = { icon: LucideIcon; title: string; message: string };

const PDF_PLACEHOLDER: Placeholder = {
  icon: FileText,
  title: 'PDF receipt',
  message: 'Open it to read, print or send it.',
};
const UNREACHABLE_PLACEHOLDER: Placeholder = {
  icon: CloudOff,
  title: 'Needs connection',
  message: 'This phone doesn’t have a copy yet. It will appear as soon as it downloads.',
};
const NOT_UPLOADED_PLACEHOLDER: Placeholder = {
  icon: CloudUpload,
  title: 'Still on your other device',
  message: 'Open the app there while online, and it will appear here.',
};

type GalleryPageProps = {
  file: Attachment | NewFile;
  containerSize: { width: number; height: number };
};

function PlaceholderPage({ icon, title, message }: Placeholder): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.placeholder}>
      <IconTile icon={icon} tone="onHero" size="huge" />
      <Text variant="title" color="onHero" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="onHeroSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

function ImagePage({ file, containerSize }: GalleryPageProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState<number>();
  const original = useFileUri(file, 'original');
  const thumbnail = useFileUri(file, 'thumbnail');

  function handleLoad({ source }: ImageLoadEventData): void {
    setAspectRatio(source.width / source.height);
  }

  if (original.hasFailed && thumbnail.hasFailed && !isNewFile(file)) {
    const placeholder = file.isUploaded ? UNREACHABLE_PLACEHOLDER : NOT_UPLOADED_PLACEHOLDER;
    return <PlaceholderPage {...placeholder} />;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={original.uri ? 'Full-size image' : 'Loading the image'}
      style={[styles.image, fitContainer(aspectRatio ?? 1, containerSize)]}
    >
      <AttachmentImage file={file} variant="thumbnail" onLoad={handleLoad} />
      <AttachmentImage
        file={file}
        variant="original"
        // A bitmap at the size of the view would be blurred when zoomed.
        allowDownscaling={false}
        onLoad={handleLoad}
      />
      {!original.uri && !original.hasFailed && (
        <ActivityIndicator size="large" color={colors.heroAccent} />
      )}
    </View>
  );
}

export function GalleryPage(props: GalleryPageProps): ReactElement {
  const isImage = props.file.contentType === 'image/jpeg';
  return isImage ? <ImagePage {...props} /> : <PlaceholderPage {...PDF_PLACEHOLDER} />;
}

const useStyles = createThemedStyles(({ spacing }) => ({
  image: { alignItems: 'center', justifyContent: 'center' },
  placeholder: { alignItems: 'center', gap: spacing.sm, maxWidth: 288 },
  title: { marginTop: spacing.lg },
}));
