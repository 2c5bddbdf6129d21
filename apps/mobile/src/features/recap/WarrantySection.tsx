import type { Asset, CalendarDate } from '@inventory/core';
import { useMemo, type ReactElement } from 'react';
import { useFormatters } from '../../formatting';
import { AssetRow } from '../assetRows/AssetRow';
import { listEndingWarranties } from './endingWarranties';
import { RowSection } from './RowSection';

const MAX_ROW_COUNT = 10;

type WarrantySectionProps = { assets: readonly Asset[]; today: CalendarDate };

export function WarrantySection({ assets, today }: WarrantySectionProps): ReactElement {
  const { formatCount, formatDate } = useFormatters();
  const warranties = useMemo(() => listEndingWarranties(assets, today), [assets, today]);
  return (
    <RowSection title="Warranties ending soon" omittedRowCount={warranties.length - MAX_ROW_COUNT}>
      {warranties.slice(0, MAX_ROW_COUNT).map(({ asset, endDate, remainingDayCount }) => (
        <AssetRow
          key={asset.id}
          asset={asset}
          purchase={undefined}
          subtitle={`Ends ${formatDate(endDate, 'monthDay')}`}
          amount={remainingDayCount === 0 ? 'Today' : formatCount(remainingDayCount, 'day')}
        />
      ))}
    </RowSection>
  );
}
