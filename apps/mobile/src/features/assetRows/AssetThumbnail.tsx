import type { Asset } from '@inventory/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CategoryTile, TILE_SHAPES, type TileSize } from '../../components';
import { useAttachments } from '../../sync';
import { AttachmentImage } from '../attachments/AttachmentImage';

type AssetThumbnailProps = { asset: Pick<Asset, 'id' | 'category'>; size?: TileSize };

/** The first photo of `asset`, or its category's tile until that has loaded. */
export function AssetThumbnail({ asset, size = 'medium' }: AssetThumbnailProps): ReactElement {
  const photo = useAttachments(asset.id).data?.[0];
  const tile = <CategoryTile category={asset.category} size={size} />;
  if (!photo) {
    return tile;
  }
  return (
    <View aria-hidden style={[TILE_SHAPES[size], styles.photo]}>
      {tile}
      <AttachmentImage file={photo} variant="thumbnail" />
    </View>
  );
}

const styles = StyleSheet.create({ photo: { overflow: 'hidden' } });
