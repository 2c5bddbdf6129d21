import type { Asset } from '@inventory/core';
import type { ReactElement } from 'react';
import { CategoryTile, type TileSize } from '../../components';

type AssetThumbnailProps = { asset: Pick<Asset, 'id' | 'category'>; size?: TileSize };

/** The image that represents `asset` in a row or card. */
export function AssetThumbnail({ asset, size }: AssetThumbnailProps): ReactElement {
  return <CategoryTile category={asset.category} size={size} />;
}
