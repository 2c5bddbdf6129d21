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
import { useAccount, useCommitMutations } from '../../sync';

type MinimumPriceValues = { amount: string; currency: string };
type MinimumPriceOutput = { amount: number | null };

const minimumPriceSchema = Joi.object<MinimumPriceOutput>({ amount: optionalAmountTextSchema });

export function MinimumPriceRow(): ReactElement {
  const { minimumItemPrice, homeCurrency: currency } = useAccount().settings;
  const { formatAmountInput, formatPrice } = useFormatters();
  const commitMutations = useCommitMutations();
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
    const changes = { minimumItemPrice: amountMinor ? { amountMinor, currency } : null };
    await commitMutations({ type: 'updateSettings', changes });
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
        subtitle="Cheaper things aren’t added automatically. Items you already have stay."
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
