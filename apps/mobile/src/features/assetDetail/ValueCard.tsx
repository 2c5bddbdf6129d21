import {
  calculateAssetValue,
  type CalendarDate,
  type PricedAsset,
  type Snapshot,
} from '@inventory/core';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { AmountHeading, Badge, Card, Divider, LineChart, PressableOpacity } from '../../components';
import { joinDetails, useFormatters } from '../../formatting';
import { useRootNavigation } from '../../navigation';
import { useAppTheme } from '../../theme';
import {
  describeDifferenceFromPaid,
  describeUnitValue,
  describeValueBasis,
} from '../valuation/describeValue';
import { listForecastPoints, listHistoryPoints } from '../valuation/valuePoints';
import { ValueStats } from '../valuation/ValueStats';

type ValueCardProps = { asset: PricedAsset; snapshots: readonly Snapshot[]; today: CalendarDate };

export function ValueCard({ asset, snapshots, today }: ValueCardProps): ReactElement {
  const { categoryColors } = useAppTheme();
  const formatters = useFormatters();
  const navigation = useRootNavigation();
  const { currency } = asset;
  const value = calculateAssetValue(asset, today);
  const amount = formatters.formatEstimate({ amountMinor: value.totalValueMinor, currency });
  const basisLabel = describeValueBasis(asset, value);
  const caption = joinDetails(
    describeUnitValue(asset, value, formatters),
    describeDifferenceFromPaid(asset, value, formatters),
  );
  const buttonProps = {
    accessibilityHint: 'Explains what it is worth',
    onPress: () => navigation.navigate('Valuation', { assetId: asset.id }),
  };

  // The chart is outside the buttons, because it has its own touch handling and spoken summary.
  return (
    <Card>
      <PressableOpacity
        {...buttonProps}
        aria-label={`Worth today, ${amount}, ${basisLabel}, ${caption}`}
      >
        <AmountHeading
          label="Worth today"
          badge={<Badge icon={Info} label={basisLabel} />}
          amount={amount}
          caption={caption}
        />
      </PressableOpacity>
      <LineChart
        title="Value since you bought it, and forecast"
        points={listHistoryPoints(asset, snapshots, today)}
        forecastPoints={listForecastPoints(asset, today)}
        currency={currency}
        hexColor={categoryColors[asset.category]}
      />
      <Divider />
      <PressableOpacity {...buttonProps}>
        <ValueStats asset={asset} today={today} />
      </PressableOpacity>
    </Card>
  );
}
