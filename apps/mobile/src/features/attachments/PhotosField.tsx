import type { Attachment } from '@inventory/core';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { Icon, PressableSurface, useSheet } from '../../components';
import { createThemedStyles } from '../../theme';
import type { NewFile } from '../../uploads';
import { AddFileSheet } from './AddFileSheet';
import { AddPhotoTile } from './AddPhotoTile';
import { FileThumbnail } from './FileThumbnail';
import { RemovablePhotos } from './RemovablePhotos';

/** The height of a text field with its label. */
const TILE_SIZE = 74;

type PhotosFieldProps = {
  photos: readonly (Attachment | NewFile)[];
  onAdd: (photo: NewFile) => void;
  onRemove: (index: number) => void;
};

/** A form's photo tile. It changes only the form's value, and nothing is stored before Save. */
export function PhotosField({ photos, onAdd, onRemove }: PhotosFieldProps): ReactElement {
  const styles = useStyles();
  const sheet = useSheet();
  const [firstPhoto] = photos;

  return (
    <>
      {firstPhoto ? (
        <AddPhotoTile photoCount={photos.length} onPress={sheet.open}>
          <FileThumbnail file={firstPhoto} style={styles.tile} />
        </AddPhotoTile>
      ) : (
        <PressableSurface aria-label="Add a photo" onPress={sheet.open} style={styles.tile}>
          <Icon icon={ImagePlus} size={32} color="textSecondary" strokeWidth={1.9} />
        </PressableSurface>
      )}
      <AddFileSheet {...sheet.props} kind="photo" fileCount={photos.length} onFile={onAdd}>
        {firstPhoto && <RemovablePhotos photos={photos} onRemove={onRemove} />}
      </AddFileSheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.outline,
  },
}));
