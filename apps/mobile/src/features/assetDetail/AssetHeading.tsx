import { CATEGORY_LABELS } from '@inventory/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CategoryTile, Text, useSheet } from '../../components';
import { joinDetails } from '../../formatting';
import { createThemedStyles } from '../../theme';
import type { LoadedAsset } from '../asset/AssetLoader';
import { AddAttachmentSheet } from '../attachments/AddAttachmentSheet';
import { AddPhotoTile } from '../attachments/AddPhotoTile';
import { PhotoPager } from '../attachments/PhotoPager';

// This is the only screen that shows a name in full, so a long one gets a smaller font.
const MAX_TITLE_NAME_LENGTH = 44;

type AssetHeadingProps = Pick<LoadedAsset, 'asset' | 'purchase' | 'photos'>;

export function AssetHeading({ asset, purchase, photos }: AssetHeadingProps): ReactElement {
  const styles = useStyles();
  const photoSheet = useSheet();
  const hasPhotos = photos.length > 0;
  const nameVariant = asset.name.length > MAX_TITLE_NAME_LENGTH ? 'section' : 'title';
  return (
    <>
      {hasPhotos && <PhotoPager photos={photos} onAddPress={photoSheet.open} />}
      <View style={styles.heading}>
        {!hasPhotos && (
          <AddPhotoTile onPress={photoSheet.open}>
            <CategoryTile category={asset.category} size="huge" />
          </AddPhotoTile>
        )}
        <View style={styles.texts}>
          <Text variant={nameVariant} role="heading" selectable>
            {asset.name}
          </Text>
          <Text color="textSecondary" numberOfLines={2}>
            {joinDetails(CATEGORY_LABELS[asset.category], purchase?.merchant)}
          </Text>
        </View>
      </View>
      <AddAttachmentSheet {...photoSheet.props} kind="photo" parentId={asset.id} />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  heading: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
  texts: { flex: 1, justifyContent: 'center' },
}));
