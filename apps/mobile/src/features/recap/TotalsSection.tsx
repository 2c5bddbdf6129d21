import { addDays, formatValueChange, type Recap } from '@inventory/core';
import type { ReactElement } from 'react';
import { Card, SectionHeader, StatRow } from '../../components';
import { useFormatters } from '../../formatting';

export function TotalsSection({ recap }: { recap: Recap }): ReactElement {
  const { formatDate, locale } = useFormatters();
  const { startValue, endValue } = formatValueChange(recap.change, locale);
  return (
    <>
      <SectionHeader title="Total worth" />
      <Card>
        <StatRow
          stats={[
            { label: formatDate(addDays(recap.weekStart, -1)), value: startValue },
            { label: formatDate(recap.weekEnd), value: endValue },
          ]}
        />
      </Card>
    </>
  );
}
