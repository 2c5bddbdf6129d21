import {
  compareText,
  filterSpendingAssets,
  listSpendingAssets,
  sumSpending,
  type Asset,
  type Purchase,
} from '@inventory/core';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card, ExchangeRateNote, NavigationHeader, Screen } from '../../components';
import { useFormatters } from '../../formatting';
import type { RootScreenProps, RootStackParamList } from '../../navigation';
import { useToday } from '../../session';
import { combineQueries, useAssets, useCurrencyConversion, usePurchaseById } from '../../sync';
import { createThemedStyles } from '../../theme';
import { AssetPriceList } from '../assetRows/AssetPriceList';
import { QueryFallbackScreen } from '../sync/QueryFallbackScreen';
import { formatFilterLabel } from './formatFilterLabel';
import { describePeriod } from './spendingPeriods';
import { SpendingTotal } from './SpendingTotal';

type SpendingItemListProps = RootStackParamList['SpendingItems'] & {
  assets: readonly Asset[];
  purchaseById: ReadonlyMap<string, Purchase>;
};

function SpendingItemList({
  assets,
  purchaseById,
  period,
  filter,
}: SpendingItemListProps): ReactElement {
  const styles = useStyles();
  const { formatCount } = useFormatters();
  const today = useToday();
  const conversion = useCurrencyConversion();
  const groupAssets = useMemo(() => {
    const periodAssets = listSpendingAssets(assets, period, today);
    return filterSpendingAssets(periodAssets, purchaseById, filter).sort(
      (first, second) =>
        compareText(second.purchaseDate, first.purchaseDate) ||
        compareText(first.name, second.name),
    );
  }, [assets, purchaseById, period, filter, today]);
  const total = useMemo(() => sumSpending(groupAssets, conversion), [groupAssets, conversion]);
  const countText = `Spent on ${formatCount(groupAssets.length, 'item')}`;
  const label = filter.type === 'interval' ? countText : `${countText} ${describePeriod(period)}`;

  return (
    <AssetPriceList
      assets={groupAssets}
      purchaseById={purchaseById}
      header={
        <View style={styles.header}>
          <Card>
            <SpendingTotal label={label} total={total} />
          </Card>
          <ExchangeRateNote rateDate={total.rateDate} />
        </View>
      }
    />
  );
}

export function SpendingItemsScreen({ route }: RootScreenProps<'SpendingItems'>): ReactElement {
  const query = combineQueries({ assets: useAssets(), purchaseById: usePurchaseById() });
  const title = formatFilterLabel(route.params.filter, useFormatters());

  if (query.status !== 'success') {
    return <QueryFallbackScreen title={title} subject="your spending" query={query} />;
  }
  return (
    <Screen header={<NavigationHeader title={title} />} isScrollable={false}>
      <SpendingItemList {...query.data} {...route.params} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: spacing.md, marginTop: spacing.xs, marginBottom: spacing.md },
}));
