import type { Attachment } from '@inventory/core';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChipRow, Icon, PressableOpacity } from '../../components';
import { createThemedStyles } from '../../theme';
import { isNewFile, type NewFile } from '../../uploads';
import { FileThumbnail } from './FileThumbnail';

type RemovablePhotosProps = {
  photos: readonly (Attachment | NewFile)[];
  onRemove: (index: number) => void;
};

export function RemovablePhotos({ photos, onRemove }: RemovablePhotosProps): ReactElement {
  const styles = useStyles();
  return (
    <ChipRow>
      {photos.map((photo, index) => (
        <View key={isNewFile(photo) ? photo.uri : photo.id} style={styles.item}>
          <FileThumbnail file={photo} style={styles.thumbnail} />
          <PressableOpacity
            aria-label={`Remove photo ${index + 1}`}
            onPress={() => onRemove(index)}
            style={styles.removeButton}
          >
            <View style={styles.removeIcon}>
              <Icon icon={X} size={14} strokeWidth={2.6} />
            </View>
          </PressableOpacity>
        </View>
      ))}
    </ChipRow>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  item: { marginVertical: spacing.xs },
  thumbnail: { width: 104, height: 104, borderRadius: radius.card },
  removeButton: { position: 'absolute', top: 0, right: 0, alignItems: 'center' },
  removeIcon: { padding: 6, borderRadius: radius.pill, backgroundColor: colors.surface },
}));
