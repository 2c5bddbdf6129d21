import type { InventoryTotals } from '@inventory/core';
import type { ReactElement } from 'react';
import { Card, MoneyTotalNote, StatRow } from '../../components';
import { useFormatters } from '../../formatting';

export function TotalsCard({ totals }: { totals: InventoryTotals }): ReactElement {
  const { value, paid, assetCount } = totals;
  const { formatNumber, formatPercent, formatPrice } = useFormatters();
  const retainedPercent =
    paid.amountMinor > 0 ? formatPercent(value.amountMinor / paid.amountMinor) : '–';

  return (
    <Card>
      <StatRow
        stats={[
          { label: 'Total paid', value: formatPrice(paid) },
          { label: 'Value kept', value: retainedPercent },
          { label: 'Items', value: formatNumber(assetCount) },
        ]}
      />
      <MoneyTotalNote total={paid} />
    </Card>
  );
}
