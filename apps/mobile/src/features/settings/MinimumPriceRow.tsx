import type { Money } from '@inventory/core';
import Joi from 'joi';
import Funnel from 'lucide-react-native/icons/funnel';
import type { ReactElement } from 'react';
import { AmountField, Button, FormSheet, ListRow, useSheet } from '../../components';
import { useFormatters } from '../../formatting';
import {
  ControlledField,
  optionalAmountTextSchema,
  useSaveHandler,
  useSchemaForm,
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
  const form = useSchemaForm<MinimumPriceValues, MinimumPriceOutput>(minimumPriceSchema, {
    amount: '',
    currency,
  });

  function openSheet(): void {
    const isInHomeCurrency = minimumItemPrice?.currency === currency;
    form.reset({ amount: isInHomeCurrency ? formatAmountInput(minimumItemPrice) : '', currency });
    sheet.open();
  }

  const handleSave = useSaveHandler(form, async ({ amount: amountMinor }) => {
    await onChange(amountMinor ? { amountMinor, currency } : null);
    sheet.close();
  });

  return (
    <>
      <ListRow
        icon={Funnel}
        title="Skip items under"
        value={minimumItemPrice ? formatPrice(minimumItemPrice) : 'None'}
        onPress={openSheet}
      />
      <FormSheet
        {...sheet.props}
        title="Skip items under"
        subtitle={description}
        isDirty={form.formState.isDirty}
        footer={<Button label="Save" onPress={handleSave} />}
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
              autoFocus
              onSubmitEditing={handleSave}
            />
          )}
        />
      </FormSheet>
    </>
  );
}
