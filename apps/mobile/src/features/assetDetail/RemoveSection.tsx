import type { PricedAsset } from '@inventory/core';
import type { ReactElement } from 'react';
import { useSheet } from '../../components';
import { RemoveAssetRow } from '../disposal/RemoveAssetRow';
import { RemoveAssetSheet } from '../disposal/RemoveAssetSheet';

/** The sheet is mounted in every status, so that it can animate out after it changes the status. */
export function RemoveSection({ asset }: { asset: PricedAsset }): ReactElement {
  const sheet = useSheet();
  return (
    <>
      {asset.status === 'active' && <RemoveAssetRow onPress={sheet.open} />}
      <RemoveAssetSheet {...sheet.props} asset={asset} />
    </>
  );
}
