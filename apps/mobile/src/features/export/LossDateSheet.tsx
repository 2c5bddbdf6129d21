import { groupBy, listLossDates, type Asset, type CalendarDate } from '@inventory/core';
import { useMemo, type ReactElement } from 'react';
import { OptionSheet, type SheetVisibilityProps } from '../../components';
import { useFormatters } from '../../formatting';

type LossDateSheetProps = SheetVisibilityProps & {
  title: string;
  assets: readonly Asset[];
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
};

/** Offers each date on which an asset was stolen, lost or damaged. */
export function LossDateSheet({ assets, ...sheetProps }: LossDateSheetProps): ReactElement {
  const { formatCount, formatDate } = useFormatters();
  const lossesByDate = useMemo(() => groupBy(listLossDates(assets), (date) => date), [assets]);
  const options = [...lossesByDate].map(([date, losses]) => ({
    value: date,
    label: formatDate(date),
    description: formatCount(losses.length, 'item'),
  }));
  return <OptionSheet {...sheetProps} subtitle="A claim covers one incident" options={options} />;
}
