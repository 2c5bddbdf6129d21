import type { Asset, Money, MutationInput } from '@inventory/core';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { AmountField, type SheetVisibilityProps } from '../../components';
import { useFormatters } from '../../formatting';
import { amountTextSchema, ControlledField, useSheetForm } from '../../forms';
import { MutationSheet } from '../asset/MutationSheet';

type AmountValues = { amount: string; currency: string };
type AmountOutput = { amount: number; currency: string };

const amountFormSchema = Joi.object<AmountOutput>({ amount: amountTextSchema });

type UnitAmountSheetProps = SheetVisibilityProps & {
  asset: Asset;
  title: string;
  label: string;
  hint: string;
  initialAmountMinor: number | null;
  createMutation: (amount: Money) => MutationInput;
};

/** Asks for one amount in the currency of `asset`, for a quantity of 1. */
export function UnitAmountSheet({
  asset: { name, currency, quantity },
  label,
  hint,
  initialAmountMinor: amountMinor,
  createMutation,
  ...sheetProps
}: UnitAmountSheetProps): ReactElement {
  const { formatAmountInput } = useFormatters();
  const form = useSheetForm<AmountValues, AmountOutput>(
    amountFormSchema,
    { amount: amountMinor === null ? '' : formatAmountInput({ amountMinor, currency }), currency },
    sheetProps.isOpen,
  );

  return (
    <MutationSheet
      {...sheetProps}
      subtitle={name}
      form={form}
      focusedField="amount"
      createMutation={(output) =>
        createMutation({ amountMinor: output.amount, currency: output.currency })
      }
      submitLabel="Save"
      successMessage="Saved"
    >
      <ControlledField
        form={form}
        name="amount"
        render={(field) => (
          <AmountField
            {...field}
            label={quantity > 1 ? `${label} each` : label}
            hint={hint}
            currency={currency}
            selectTextOnFocus
          />
        )}
      />
    </MutationSheet>
  );
}
