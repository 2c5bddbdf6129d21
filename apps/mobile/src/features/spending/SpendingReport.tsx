import {
  calculateSpendingBreakdown,
  type CalendarDate,
  type PricedAsset,
  type Purchase,
  type SpendingFilter,
  type SpendingPeriod,
} from '@inventory/core';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow, ExchangeRateNote, Footnote, useListContentStyle } from '../../components';
import { useRootNavigation } from '../../navigation';
import { useCurrencyConversion } from '../../sync';
import { createThemedStyles } from '../../theme';
import { SyncBanners } from '../sync/SyncBanners';
import { SpendingRow } from './SpendingRow';
import { SpendingSummaryCard } from './SpendingSummaryCard';

const BREAKDOWN_OPTIONS: { type: SpendingFilter['type']; label: string }[] = [
  { type: 'category', label: 'By category' },
  { type: 'merchant', label: 'By shop' },
  { type: 'interval', label: 'By month' },
];

type SpendingReportProps = {
  periodAssets: readonly PricedAsset[];
  purchaseById: ReadonlyMap<string, Purchase>;
  period: SpendingPeriod;
  today: CalendarDate;
};

export function SpendingReport({
  periodAssets,
  purchaseById,
  period,
  today,
}: SpendingReportProps): ReactElement {
  const styles = useStyles();
  const contentStyle = useListContentStyle();
  const navigation = useRootNavigation();
  const conversion = useCurrencyConversion();
  const [breakdownType, setBreakdownType] = useState<SpendingFilter['type']>('category');
  const groups = useMemo(
    () => calculateSpendingBreakdown(periodAssets, purchaseById, breakdownType, conversion),
    [periodAssets, purchaseById, breakdownType, conversion],
  );
  const maxAmountMinor = groups.reduce(
    (maxMinor, { total }) => Math.max(maxMinor, total.amountMinor),
    1,
  );
  const rateDate = groups.find(({ total }) => total.rateDate !== null)?.total.rateDate ?? null;

  function showItems(filter: SpendingFilter): void {
    navigation.navigate('SpendingItems', { period, filter });
  }

  const header = (
    <View style={styles.header}>
      <SyncBanners />
      <SpendingSummaryCard
        periodAssets={periodAssets}
        period={period}
        today={today}
        onSelect={showItems}
      />
      <ChipRow>
        {BREAKDOWN_OPTIONS.map(({ type, label }) => (
          <Chip
            key={type}
            label={label}
            isSelected={type === breakdownType}
            onPress={() => setBreakdownType(type)}
          />
        ))}
      </ChipRow>
    </View>
  );

  return (
    <FlashList
      data={groups}
      renderItem={({ item: group, index }) => (
        <SpendingRow
          group={group}
          maxAmountMinor={maxAmountMinor}
          isFirst={index === 0}
          isLast={index === groups.length - 1}
          onPress={() => showItems(group.key)}
        />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        <>
          <Footnote>Includes items you no longer have, except returns.</Footnote>
          <ExchangeRateNote rateDate={rateDate} />
        </>
      }
      ListFooterComponentStyle={styles.footer}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: spacing.lg, paddingBottom: spacing.md },
  footer: { gap: spacing.xs, paddingTop: spacing.md },
}));
