import { addDays, MAX_MARKET_PRICE_AGE_DAYS, type Asset, type CalendarDate } from '@inventory/core';
import type { ReactElement } from 'react';
import { DetailRow, ListGroup } from '../../components';
import { useFormatters } from '../../formatting';

type MarketPriceRowsProps = { asset: Asset; today: CalendarDate };

export function MarketPriceRows({ asset, today }: MarketPriceRowsProps): ReactElement | null {
  const { formatDate, formatPrice } = useFormatters();
  const { marketPriceMinor, marketPriceDate, currency } = asset;

  if (marketPriceMinor === null || marketPriceDate === null) {
    return null;
  }
  const price = formatPrice({ amountMinor: marketPriceMinor, currency });
  const lastValidDate = addDays(marketPriceDate, MAX_MARKET_PRICE_AGE_DAYS);
  const isExpired = today > lastValidDate;
  return (
    <ListGroup>
      <DetailRow label="Sells for" value={asset.quantity > 1 ? `${price} each` : price} />
      <DetailRow
        label={asset.marketPriceSource === 'user' ? 'Recorded by you' : 'From our price list'}
        value={formatDate(marketPriceDate)}
      />
      <DetailRow
        label={isExpired ? 'Expired after' : 'Counts until'}
        value={formatDate(lastValidDate)}
        valueColor={isExpired ? 'warning' : 'text'}
      />
    </ListGroup>
  );
}
