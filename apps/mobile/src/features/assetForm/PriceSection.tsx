import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { AmountField, CurrencyField, FieldRow } from '../../components';
import { ControlledField } from '../../forms';
import type { FormSectionProps } from './useAssetForm';

type PriceSectionProps = FormSectionProps & { autoFocus: boolean };

export function PriceSection({ form, autoFocus }: PriceSectionProps): ReactElement {
  const currency = useWatch({ control: form.control, name: 'currency' });
  return (
    <FieldRow isSecondNarrow>
      <ControlledField
        form={form}
        name="unitPrice"
        render={(field) => (
          <AmountField {...field} label="Price each" currency={currency} autoFocus={autoFocus} />
        )}
      />
      <ControlledField
        form={form}
        name="currency"
        render={(field) => <CurrencyField {...field} label="Currency" />}
      />
    </FieldRow>
  );
}
