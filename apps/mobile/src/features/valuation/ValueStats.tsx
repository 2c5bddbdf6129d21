import {
  calculateAssetValue,
  CATEGORY_RULES,
  type CalendarDate,
  type PricedAsset,
} from '@inventory/core';
import type { ReactElement } from 'react';
import { StatRow } from '../../components';
import { useFormatters } from '../../formatting';
import { MONTHS_PER_YEAR } from '../asset/describeAge';
import { forecastValue } from './valuePoints';

type ValueStatsProps = { asset: PricedAsset; today: CalendarDate };

export function ValueStats({ asset, today }: ValueStatsProps): ReactElement {
  const { formatEstimate, formatPercent } = useFormatters();
  const { currency, quantity } = asset;
  const { basis, unitValueMinor } = calculateAssetValue(asset, today);
  const forecastMinor = forecastValue(asset, today, MONTHS_PER_YEAR).totalValueMinor;
  const annualRate = basis === 'manual' ? 0 : CATEGORY_RULES[asset.category].annualRate;

  const unitStat = {
    label: `Each of ${quantity}`,
    value: formatEstimate({ amountMinor: unitValueMinor, currency }),
  };
  const forecastStats = [
    { label: 'In a year', value: formatEstimate({ amountMinor: forecastMinor, currency }) },
    { label: 'Loses each year', value: annualRate > 0 ? formatPercent(annualRate) : 'Nothing' },
  ];
  return <StatRow stats={quantity > 1 ? [unitStat, ...forecastStats] : forecastStats} />;
}
