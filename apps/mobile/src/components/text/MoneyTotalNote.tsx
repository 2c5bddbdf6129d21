import type { MoneyTotal } from '@inventory/core';
import type { ReactElement } from 'react';
import { useFormatters } from '../../formatting/useFormatters';
import { Text, type TextProps } from './Text';

type MoneyTotalNoteProps = Pick<TextProps, 'color' | 'align' | 'style'> & {
  total: Pick<MoneyTotal, 'unconverted' | 'rateDate'>;
  /** Formats the amounts as estimated values, not as prices. */
  isEstimate?: boolean;
};

/** Lists what `total` leaves out, and the date of its rates. Renders nothing for one currency. */
export function MoneyTotalNote({
  total: { unconverted, rateDate },
  isEstimate = false,
  color = 'textSecondary',
  ...textProps
}: MoneyTotalNoteProps): ReactElement | null {
  const { formatDate, formatEstimate, formatPrice } = useFormatters();
  const notes: string[] = [];
  if (unconverted.length > 0) {
    const amounts = unconverted.map(isEstimate ? formatEstimate : formatPrice);
    notes.push(`Plus ${amounts.join(' and ')} with no exchange rate`);
  }
  if (rateDate !== null) {
    notes.push(`Exchange rates of ${formatDate(rateDate, 'monthDay')}`);
  }

  if (notes.length === 0) {
    return null;
  }
  return (
    <Text {...textProps} variant="caption" color={color}>
      {notes.join('\n')}
    </Text>
  );
}
