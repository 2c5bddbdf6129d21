import { CATEGORY_LABELS } from '@inventory/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components';
import { joinDetails } from '../../formatting';
import { createThemedStyles } from '../../theme';
import type { LoadedAsset } from '../asset/AssetLoader';
import { AssetThumbnail } from '../assetRows/AssetThumbnail';

// This is the only screen that shows a name in full, so a long one gets a smaller font.
const MAX_TITLE_NAME_LENGTH = 44;

type AssetHeadingProps = Pick<LoadedAsset, 'asset' | 'purchase'>;

export function AssetHeading({ asset, purchase }: AssetHeadingProps): ReactElement {
  const styles = useStyles();
  const nameVariant = asset.name.length > MAX_TITLE_NAME_LENGTH ? 'section' : 'title';
  return (
    <View style={styles.heading}>
      <AssetThumbnail asset={asset} size="huge" />
      <View style={styles.texts}>
        <Text variant={nameVariant} role="heading" selectable>
          {asset.name}
        </Text>
        <Text color="textSecondary" numberOfLines={2}>
          {joinDetails(CATEGORY_LABELS[asset.category], purchase?.merchant)}
        </Text>
      </View>
    </View>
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
