import { CATEGORY_LABELS } from '@inventory/core';
import type { ReactElement } from 'react';
import { CategoryTile, ItemRow } from '../../components';
import { joinDetails, useFormatters } from '../../formatting';
import { calculateRowTotalMinor, replaceCurrency, type ReceiptRow } from './receiptRows';

type ReceiptItemRowProps = {
  row: ReceiptRow;
  currency: string;
  onToggle: () => void;
  onPress: () => void;
};

export function ReceiptItemRow({ row, currency, ...handlers }: ReceiptItemRowProps): ReactElement {
  const { formatPrice } = useFormatters();
  const { name, category, quantity, unitPrice, isIncluded } = row;
  const total = { amountMinor: calculateRowTotalMinor(row, currency), currency };
  const quantityText =
    unitPrice && quantity > 1
      ? `${quantity} × ${formatPrice(replaceCurrency(unitPrice, currency))}`
      : null;
  return (
    <ItemRow
      {...handlers}
      leading={<CategoryTile category={category} />}
      name={name}
      subtitle={joinDetails(
        quantityText,
        isIncluded ? CATEGORY_LABELS[category] : 'Won’t be added',
      )}
      amount={unitPrice ? formatPrice(total) : undefined}
      amountCaption={unitPrice ? undefined : 'Add price'}
      amountCaptionColor="primary"
      isChecked={isIncluded}
    />
  );
}
