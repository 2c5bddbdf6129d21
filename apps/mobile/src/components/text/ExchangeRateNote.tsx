import type { CalendarDate } from '@inventory/core';
import type { ReactElement } from 'react';
import { useFormatters } from '../../formatting/useFormatters';
import { Footnote } from './Footnote';

type ExchangeRateNoteProps = { rateDate: CalendarDate | null };

/** The last line of a screen with converted totals. A null `rateDate` means no conversion. */
export function ExchangeRateNote({ rateDate }: ExchangeRateNoteProps): ReactElement | null {
  const { formatDate } = useFormatters();
  if (rateDate === null) {
    return null;
  }
  return (
    <Footnote>{`Other currencies are converted at ${formatDate(rateDate, 'monthDay')} rates.`}</Footnote>
  );
}
