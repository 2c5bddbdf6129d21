import type { ReactElement } from 'react';
import type { RootScreenProps } from '../../navigation';
import { AssetLoader } from '../asset/AssetLoader';
import { AddAssetForm } from './AddAssetForm';
import { EditAssetForm } from './EditAssetForm';

export function AssetFormScreen({ route: { params } }: RootScreenProps<'AssetForm'>): ReactElement {
  if (params && 'assetId' in params) {
    return (
      <AssetLoader
        assetId={params.assetId}
        render={(loadedAsset) => (
          <EditAssetForm
            loadedAsset={loadedAsset}
            isReview={params.isReview}
            focusedField={params.focusedField}
          />
        )}
      />
    );
  }
  return <AddAssetForm draft={params?.initialValues} />;
}
