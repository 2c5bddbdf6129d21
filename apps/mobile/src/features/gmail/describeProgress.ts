import type { GmailImportProgress } from '@inventory/core';
import type { Formatters } from '../../formatting/createFormatters';
import { joinDetails } from '../../formatting/joinDetails';

export function describeProgress(
  { processedMessageCount, totalMessageCount, addedItemCount }: GmailImportProgress,
  { formatCount, formatNumber }: Formatters,
): string {
  if (totalMessageCount === 0) {
    return 'Looking for orders';
  }
  const position = `${formatNumber(processedMessageCount)} of ${formatNumber(totalMessageCount)}`;
  return joinDetails(position, `${formatCount(addedItemCount, 'item')} so far`);
}
