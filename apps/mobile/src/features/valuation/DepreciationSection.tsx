import {
  calculateAssetValue,
  CATEGORY_LABELS,
  CATEGORY_RULES,
  type CalendarDate,
  type PricedAsset,
} from '@inventory/core';
import type { ReactElement } from 'react';
import { DetailRow, ListGroup, SectionHeader } from '../../components';
import { useFormatters } from '../../formatting';
import { PurchaseDateRow } from '../asset/PurchaseDateRow';

type DepreciationSectionProps = { asset: PricedAsset; today: CalendarDate };

export function DepreciationSection({ asset, today }: DepreciationSectionProps): ReactElement {
  const { formatEstimate, formatPercent, formatPrice } = useFormatters();
  const { category, currency, unitPriceMinor } = asset;
  const { annualRate, floorFraction } = CATEGORY_RULES[category];
  const { depreciatedValueMinor } = calculateAssetValue(asset, today);
  const floorMinor = Math.round(unitPriceMinor * floorFraction);
  const unitSuffix = asset.quantity > 1 ? ' each' : '';

  return (
    <>
      <SectionHeader title="How it’s estimated" />
      <ListGroup>
        <DetailRow
          label="You paid"
          value={formatPrice({ amountMinor: unitPriceMinor, currency }) + unitSuffix}
        />
        <PurchaseDateRow label="Bought" asset={asset} today={today} />
        <DetailRow
          label={`Rate for ${CATEGORY_LABELS[category]}`}
          value={`${formatPercent(-annualRate)} a year`}
        />
        {annualRate > 0 && (
          <DetailRow
            label="Levels off at"
            value={formatEstimate({ amountMinor: floorMinor, currency }) + unitSuffix}
          />
        )}
        <DetailRow
          label="After depreciation"
          value={formatEstimate({ amountMinor: depreciatedValueMinor, currency }) + unitSuffix}
        />
      </ListGroup>
    </>
  );
}
