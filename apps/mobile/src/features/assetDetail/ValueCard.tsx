import {
  calculateAssetValue,
  type CalendarDate,
  type PricedAsset,
  type Snapshot,
} from '@inventory/core';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Badge, Card, Divider, LineChart, PressableOpacity } from '../../components';
import { useFormatters } from '../../formatting';
import { useRootNavigation } from '../../navigation';
import { useAppTheme } from '../../theme';
import { AmountHeading } from '../asset/AmountHeading';
import { describeDifferenceFromPaid, VALUE_BASIS_LABELS } from '../valuation/describeValue';
import { listForecastPoints, listHistoryPoints } from '../valuation/valuePoints';
import { ValueStats } from '../valuation/ValueStats';

type ValueCardProps = { asset: PricedAsset; snapshots: readonly Snapshot[]; today: CalendarDate };

export function ValueCard({ asset, snapshots, today }: ValueCardProps): ReactElement {
  const { categoryColors } = useAppTheme();
  const formatters = useFormatters();
  const navigation = useRootNavigation();
  const { currency } = asset;
  const value = calculateAssetValue(asset, today);
  const buttonProps = {
    accessibilityHint: 'Explains what it is worth',
    onPress: () => navigation.navigate('Valuation', { assetId: asset.id }),
  };

  // The chart is outside the buttons, because it has its own touch handling and spoken summary.
  return (
    <Card>
      <PressableOpacity {...buttonProps}>
        <AmountHeading
          label="Worth today"
          badge={<Badge icon={Info} label={VALUE_BASIS_LABELS[value.basis]} />}
          amount={formatters.formatEstimate({ amountMinor: value.totalValueMinor, currency })}
          caption={describeDifferenceFromPaid(asset, value, formatters)}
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
