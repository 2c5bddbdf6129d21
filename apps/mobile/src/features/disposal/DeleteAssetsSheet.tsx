import { isActiveAsset, type Asset, type PricedAsset } from '@inventory/core';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet, useSheet, type SheetVisibilityProps } from '../../components';
import { useFormatters } from '../../formatting';
import { useCommitWithToast } from '../asset/useCommitWithToast';
import { RemoveAssetRow } from './RemoveAssetRow';
import { RemoveAssetSheet } from './RemoveAssetSheet';

type DeleteAssetsSheetProps = SheetVisibilityProps & {
  assets: readonly Asset[];
  onDeleted?: () => void;
};

/** It must stay mounted after `onClose`, because it then shows the sheet that removes an asset. */
export function DeleteAssetsSheet({
  assets,
  onDeleted,
  ...sheetProps
}: DeleteAssetsSheetProps): ReactElement {
  const { formatCount } = useFormatters();
  const commitWithToast = useCommitWithToast();
  const removeSheet = useSheet();
  // The owner can clear `assets` as soon as the confirmation closes.
  const [assetToRemove, setAssetToRemove] = useState<PricedAsset | null>(null);
  const onlyAsset = assets.length === 1 ? assets[0] : undefined;
  const countText = formatCount(assets.length, 'item');

  function deleteAssets(): void {
    const assetIds = assets.map(({ id }) => id);
    sheetProps.onClose();
    commitWithToast({ type: 'deleteAssets', assetIds }, `Deleted ${countText}`, onDeleted);
  }

  function openRemoveSheet(asset: PricedAsset): void {
    sheetProps.onClose();
    setAssetToRemove(asset);
    removeSheet.open();
  }

  return (
    <>
      <ConfirmSheet
        {...sheetProps}
        icon={Trash2}
        title={onlyAsset ? `Delete “${onlyAsset.name}”?` : `Delete ${countText}?`}
        message={`${onlyAsset ? 'Its' : 'Their'} photos and proof of purchase go too. This can’t be undone.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteAssets}
      >
        {onlyAsset && isActiveAsset(onlyAsset) && (
          <RemoveAssetRow onPress={() => openRemoveSheet(onlyAsset)} />
        )}
      </ConfirmSheet>
      {assetToRemove && <RemoveAssetSheet {...removeSheet.props} asset={assetToRemove} />}
    </>
  );
}
