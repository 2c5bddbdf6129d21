import type { MoneyTotal } from '@inventory/core';
import type { ReactElement } from 'react';
import { useFormatters } from '../../formatting/useFormatters';
import { Text, type TextProps } from './Text';

type MoneyTotalNoteProps = Pick<TextProps, 'color' | 'align' | 'style'> & {
  total: Pick<MoneyTotal, 'unconverted'>;
  /** Formats the amounts as estimated values, not as prices. */
  isEstimate?: boolean;
};

/** Lists the amounts that `total` leaves out, if any. */
export function MoneyTotalNote({
  total: { unconverted },
  isEstimate = false,
  color = 'textSecondary',
  ...textProps
}: MoneyTotalNoteProps): ReactElement | null {
  const { formatEstimate, formatPrice } = useFormatters();
  if (unconverted.length === 0) {
    return null;
  }
  const amounts = unconverted.map(isEstimate ? formatEstimate : formatPrice);
  return (
    <Text {...textProps} variant="caption" color={color}>
      {`Plus ${amounts.join(' and ')} with no exchange rate`}
    </Text>
  );
}
