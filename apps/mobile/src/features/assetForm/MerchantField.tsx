import { useMemo, type ReactElement } from 'react';
import { TextField } from '../../components';
import type { FieldBinding } from '../../forms';
import { usePurchaseById } from '../../sync';
import { rankEntries } from './suggestions';

export function MerchantField(field: FieldBinding<string>): ReactElement {
  const purchaseById = usePurchaseById().data;
  const merchants = useMemo(
    () => rankEntries(Array.from(purchaseById?.values() ?? [], ({ merchant }) => merchant)),
    [purchaseById],
  );
  return (
    <TextField
      {...field}
      label="Bought from"
      placeholder="Optional"
      autoCapitalize="words"
      suggestions={merchants}
    />
  );
}
