import type { MutationInput } from '@inventory/core';
import { useState, type ReactElement } from 'react';
import { showToast } from '../../components';
import { useFormatters } from '../../formatting';
import { useRootNavigation } from '../../navigation';
import type { LoadedAsset } from '../asset/AssetLoader';
import { AssetForm, type AssetFormProps } from './AssetForm';
import { createFormValues, type AssetFormOutput } from './assetFormValues';
import { createEditMutations } from './assetMutations';

type EditAssetFormProps = Pick<AssetFormProps, 'focusedField'> & {
  loadedAsset: LoadedAsset;
  /** Saving also accepts the asset from the review queue. */
  isReview?: boolean;
};

export function EditAssetForm({
  loadedAsset,
  isReview = false,
  focusedField,
}: EditAssetFormProps): ReactElement {
  const { locale } = useFormatters();
  const navigation = useRootNavigation();
  const [initialRows] = useState(loadedAsset);
  const { asset, purchase, photos } = initialRows;
  const draft = {
    ...asset,
    photos,
    merchant: purchase?.merchant,
    transactionId: purchase?.transactionId,
  };

  function createMutations(output: AssetFormOutput): MutationInput[] {
    const mutations = createEditMutations(output, initialRows);
    if (isReview) {
      mutations.push({ type: 'reviewAssets', assetIds: [asset.id], decision: 'accept' });
    }
    return mutations;
  }

  function closeForm(): void {
    showToast(isReview ? 'Added to your inventory' : 'Saved');
    navigation.goBack();
  }

  return (
    <AssetForm
      assetId={asset.id}
      title={isReview ? 'Review item' : 'Edit item'}
      saveLabel={isReview ? 'Save and accept' : 'Save'}
      initialValues={{ ...createFormValues(draft, locale), isCategorySelected: !isReview }}
      focusedField={asset.unitPriceMinor === null ? 'unitPrice' : focusedField}
      createMutations={createMutations}
      onSaved={closeForm}
    />
  );
}
