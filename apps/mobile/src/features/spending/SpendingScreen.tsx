import {
  listSpendingAssets,
  type Asset,
  type Purchase,
  type SpendingPeriod,
} from '@inventory/core';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, EmptyState, NavigationHeader, Screen, SegmentedControl } from '../../components';
import { useToday } from '../../session';
import { combineQueries, useAssets, usePurchaseById } from '../../sync';
import { createThemedStyles } from '../../theme';
import { QueryFallbackScreen } from '../sync/QueryFallbackScreen';
import { describePeriod, PERIOD_OPTIONS } from './spendingPeriods';
import { SpendingReport } from './SpendingReport';

const DEFAULT_PERIOD: SpendingPeriod = 12;

type SpendingContentProps = {
  assets: readonly Asset[];
  purchaseById: ReadonlyMap<string, Purchase>;
};

function SpendingContent({ assets, purchaseById }: SpendingContentProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const [period, setPeriod] = useState<SpendingPeriod>(() =>
    listSpendingAssets(assets, DEFAULT_PERIOD, today).length > 0 ? DEFAULT_PERIOD : 'all_time',
  );
  const periodAssets = useMemo(
    () => listSpendingAssets(assets, period, today),
    [assets, period, today],
  );

  const header = (
    <>
      <NavigationHeader title="Spending" />
      <View style={styles.periods}>
        <SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      </View>
    </>
  );

  if (periodAssets.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={ChartColumn}
          title="Nothing spent"
          message={`You have no purchases ${describePeriod(period)}. New ones show up here by month, category and shop.`}
        >
          {period !== 'all_time' && (
            <Button label="Show all time" variant="tonal" onPress={() => setPeriod('all_time')} />
          )}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <SpendingReport
        periodAssets={periodAssets}
        purchaseById={purchaseById}
        period={period}
        today={today}
      />
    </Screen>
  );
}

export function SpendingScreen(): ReactElement {
  const query = combineQueries({ assets: useAssets(), purchaseById: usePurchaseById() });

  if (query.status !== 'success') {
    return (
      <QueryFallbackScreen title="Spending" subject="your spending" query={query} hasSummary />
    );
  }
  return <SpendingContent {...query.data} />;
}

const useStyles = createThemedStyles(({ spacing }) => ({
  periods: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
}));
