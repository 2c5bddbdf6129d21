import { CATEGORY_LABELS } from '@inventory/core';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { CategoryTile, ItemRow } from '../../components';
import { joinDetails, useFormatters } from '../../formatting';
import { calculateRowTotalMinor, replaceCurrency, type ReceiptRow } from './receiptRows';

/** On a narrower screen, the name needs the tile's width. */
const MIN_WIDTH_FOR_TILE = 360;

type ReceiptItemRowProps = {
  row: ReceiptRow;
  currency: string;
  onToggle: () => void;
  onPress: () => void;
};

export function ReceiptItemRow({ row, currency, ...handlers }: ReceiptItemRowProps): ReactElement {
  const { formatPrice } = useFormatters();
  const hasTile = useWindowDimensions().width >= MIN_WIDTH_FOR_TILE;
  const { name, category, quantity, unitPrice, isIncluded } = row;
  const total = { amountMinor: calculateRowTotalMinor(row, currency), currency };
  const quantityText =
    unitPrice && quantity > 1
      ? `${quantity} × ${formatPrice(replaceCurrency(unitPrice, currency))}`
      : null;
  return (
    <ItemRow
      {...handlers}
      leading={hasTile && <CategoryTile category={category} />}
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
