import type { Money } from '@inventory/core';
import Joi from 'joi';
import Funnel from 'lucide-react-native/icons/funnel';
import type { ReactElement } from 'react';
import { AmountField, ListRow, useSheet } from '../../components';
import { useFormatters } from '../../formatting';
import {
  ControlledField,
  optionalAmountTextSchema,
  SchemaFormSheet,
  useSheetForm,
} from '../../forms';
import { useAccount } from '../../sync';

type MinimumPriceRowProps = {
  value: Money | null;
  description: string;
  onChange: (minimumItemPrice: Money | null) => Promise<void> | void;
};

type MinimumPriceValues = { amount: string; currency: string };
type MinimumPriceOutput = { amount: number | null };

const minimumPriceSchema = Joi.object<MinimumPriceOutput>({ amount: optionalAmountTextSchema });

export function MinimumPriceRow({
  value: minimumItemPrice,
  description,
  onChange,
}: MinimumPriceRowProps): ReactElement {
  const { homeCurrency: currency } = useAccount().settings;
  const { formatAmountInput, formatPrice } = useFormatters();
  const sheet = useSheet();
  const isInHomeCurrency = minimumItemPrice?.currency === currency;
  const form = useSheetForm<MinimumPriceValues, MinimumPriceOutput>(
    minimumPriceSchema,
    { amount: isInHomeCurrency ? formatAmountInput(minimumItemPrice) : '', currency },
    sheet.props.isOpen,
  );

  return (
    <>
      <ListRow
        icon={Funnel}
        title="Skip items under"
        value={minimumItemPrice ? formatPrice(minimumItemPrice) : 'None'}
        onPress={sheet.open}
      />
      <SchemaFormSheet
        {...sheet.props}
        title="Skip items under"
        subtitle={description}
        form={form}
        focusedField="amount"
        submitLabel="Save"
        onSave={({ amount: amountMinor }) =>
          onChange(amountMinor ? { amountMinor, currency } : null)
        }
      >
        <ControlledField
          form={form}
          name="amount"
          render={(field) => (
            <AmountField
              {...field}
              label="Price per item"
              hint="Leave it empty to add everything."
              currency={currency}
            />
          )}
        />
      </SchemaFormSheet>
    </>
  );
}
