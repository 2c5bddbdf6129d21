import { calculateGain, MAX_AMOUNT_MINOR, type PricedAsset } from '@inventory/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DetailRow, ListGroup } from '../../components';
import { getGainColor, useFormatters } from '../../formatting';
import type { SaleForm } from './useSaleForm';

const PAID_LABEL = 'Against what you paid';
const ESTIMATE_LABEL = 'Against today’s estimate';

type SaleComparisonProps = { form: SaleForm; asset: PricedAsset; unitValueMinor: number };

/** Shows the gain or loss of the sale while its price is being typed. */
export function SaleComparison({ form, asset, unitValueMinor }: SaleComparisonProps): ReactElement {
  const { formatSignedEstimate, formatSignedPrice, parseAmountInput } = useFormatters();
  const [text, quantity] = useWatch({ control: form.control, name: ['saleTotal', 'quantity'] });
  const { currency, unitPriceMinor } = asset;
  const saleTotalMinor = parseAmountInput(text, currency);

  if (saleTotalMinor === null || saleTotalMinor > MAX_AMOUNT_MINOR) {
    return (
      <ListGroup>
        <DetailRow label={PAID_LABEL} value="–" valueColor="textSecondary" />
        <DetailRow label={ESTIMATE_LABEL} value="–" valueColor="textSecondary" />
      </ListGroup>
    );
  }
  const gainMinor = calculateGain({ saleTotalMinor, unitPriceMinor, quantity });
  const estimateDifferenceMinor = saleTotalMinor - unitValueMinor * quantity;
  return (
    <ListGroup>
      <DetailRow
        label={PAID_LABEL}
        value={formatSignedPrice({ amountMinor: gainMinor, currency })}
        valueColor={getGainColor(gainMinor)}
      />
      <DetailRow
        label={ESTIMATE_LABEL}
        value={formatSignedEstimate({ amountMinor: estimateDifferenceMinor, currency })}
        valueColor={getGainColor(estimateDifferenceMinor)}
      />
    </ListGroup>
  );
}
