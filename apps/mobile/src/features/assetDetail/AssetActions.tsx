import type { PricedAsset } from '@inventory/core';
import Tag from 'lucide-react-native/icons/tag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Button, ButtonRow, useSheet } from '../../components';
import { useRootNavigation } from '../../navigation';
import { RestoreAssetSheet } from '../disposal/RestoreAssetSheet';
import { SellAssetSheet } from '../disposal/SellAssetSheet';

export function AssetActions({ asset }: { asset: PricedAsset }): ReactElement {
  const navigation = useRootNavigation();
  const sellSheet = useSheet();
  const restoreSheet = useSheet();
  const undoLabel = asset.status === 'sold' ? 'Undo sale' : 'Undo removal';

  return (
    <>
      {asset.status === 'active' ? (
        <ButtonRow>
          <Button
            label="Edit"
            variant="neutral"
            onPress={() => navigation.navigate('AssetForm', { assetId: asset.id })}
          />
          <Button label="Mark as sold" icon={Tag} onPress={sellSheet.open} />
        </ButtonRow>
      ) : (
        <Button label={undoLabel} icon={Undo2} variant="tonal" onPress={restoreSheet.open} />
      )}
      <SellAssetSheet {...sellSheet.props} asset={asset} />
      <RestoreAssetSheet {...restoreSheet.props} asset={asset} />
    </>
  );
}
