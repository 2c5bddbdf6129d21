import { CATEGORY_RULES, type CalendarDate, type PricedAsset } from '@inventory/core';
import type { ReactElement } from 'react';
import { StatRow } from '../../components';
import { useFormatters } from '../../formatting';
import { MONTHS_PER_YEAR } from '../asset/describeAge';
import { forecastValue } from './valuePoints';

type ValueStatsProps = { asset: PricedAsset; today: CalendarDate };

export function ValueStats({ asset, today }: ValueStatsProps): ReactElement {
  const { formatEstimate, formatPercent } = useFormatters();
  const { category, currency, manualValueMinor } = asset;
  const forecastMinor = forecastValue(asset, today, MONTHS_PER_YEAR).totalValueMinor;
  const annualRate = manualValueMinor === null ? CATEGORY_RULES[category].annualRate : 0;

  return (
    <StatRow
      stats={[
        { label: 'In a year', value: formatEstimate({ amountMinor: forecastMinor, currency }) },
        { label: 'Loses each year', value: annualRate > 0 ? formatPercent(annualRate) : 'Nothing' },
      ]}
    />
  );
}
