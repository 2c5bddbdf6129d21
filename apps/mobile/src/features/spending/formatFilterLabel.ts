import { CATEGORY_LABELS, type SpendingFilter } from '@inventory/core';
import type { Formatters } from '../../formatting';

export function formatFilterLabel(filter: SpendingFilter, { formatDate }: Formatters): string {
  switch (filter.type) {
    case 'category':
      return CATEGORY_LABELS[filter.category];
    case 'merchant':
      return filter.merchant ?? 'No shop';
    case 'interval':
      return formatDate(filter.startDate, filter.unit === 'month' ? 'monthYear' : 'year');
  }
}
