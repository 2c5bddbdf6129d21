import { useMemo, type ReactElement } from 'react';
import { TextField } from '../../components';
import { ControlledField } from '../../forms';
import { usePurchaseById } from '../../sync';
import { rankEntries } from './suggestions';
import type { FormSectionProps } from './useAssetForm';

export function MerchantSection({ form }: FormSectionProps): ReactElement {
  const purchaseById = usePurchaseById().data;
  const merchants = useMemo(
    () => rankEntries(Array.from(purchaseById?.values() ?? [], ({ merchant }) => merchant)),
    [purchaseById],
  );
  return (
    <ControlledField
      form={form}
      name="merchant"
      render={(field) => (
        <TextField
          {...field}
          label="Bought from"
          placeholder="Optional"
          autoCapitalize="words"
          suggestions={merchants}
        />
      )}
    />
  );
}
