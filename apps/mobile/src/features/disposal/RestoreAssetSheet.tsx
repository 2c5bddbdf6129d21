import type { Asset } from '@inventory/core';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { ConfirmSheet, type SheetVisibilityProps } from '../../components';
import { useCommitWithToast } from '../asset/useCommitWithToast';

const SALE_TEXTS = {
  title: 'Undo this sale?',
  message: 'The item goes back to your inventory. The sale price, date and buyer note are erased.',
};
const REMOVAL_TEXTS = {
  title: 'Have it again?',
  message: 'The item leaves History and counts toward your total again.',
};

type RestoreAssetSheetProps = SheetVisibilityProps & { asset: Asset };

export function RestoreAssetSheet({ asset, ...sheetProps }: RestoreAssetSheetProps): ReactElement {
  const commitWithToast = useCommitWithToast();

  function restoreAsset(): void {
    sheetProps.onClose();
    commitWithToast({ type: 'restoreAsset', assetId: asset.id }, 'Back in your inventory');
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      {...(asset.status === 'sold' ? SALE_TEXTS : REMOVAL_TEXTS)}
      icon={Undo2}
      confirmLabel="Put it back"
      onConfirm={restoreAsset}
    />
  );
}
