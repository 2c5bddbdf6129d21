import { useState, type ReactElement } from 'react';
import { showToast } from '../../components';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useFormatters } from '../../formatting';
import { useRootNavigation } from '../../navigation';
import { useCurrencyConversion } from '../../sync';
import { AssetForm, type AssetFormProps } from './AssetForm';
import { createFormValues, type AssetDraft } from './assetFormValues';
import { createAddMutation } from './assetMutations';

type AddAssetFormProps = Partial<Pick<AssetFormProps, 'capture' | 'onSaved'>> & {
  draft?: AssetDraft;
};

export function AddAssetForm({ draft = {}, capture, onSaved }: AddAssetFormProps): ReactElement {
  const { createUuid } = useDeviceServices();
  const { locale } = useFormatters();
  const { homeCurrency } = useCurrencyConversion();
  const navigation = useRootNavigation();
  const [ids] = useState(() => ({ assetId: createUuid(), purchaseId: createUuid() }));
  const currency = draft.currency ?? homeCurrency;

  function showAddedAsset(): void {
    showToast('Added to your inventory');
    navigation.replace('AssetDetail', { assetId: ids.assetId });
  }

  return (
    <AssetForm
      assetId={ids.assetId}
      title="Add item"
      saveLabel="Save"
      initialValues={createFormValues({ ...draft, currency }, locale)}
      focusedField={draft.name ? undefined : 'name'}
      capture={capture}
      createMutations={(output) => [createAddMutation(output, ids, capture ? 'photo' : 'manual')]}
      onSaved={onSaved ?? showAddedAsset}
    />
  );
}
