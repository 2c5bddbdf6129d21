import { calculateSalesTotals, type Asset } from '@inventory/core';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  ExchangeRateNote,
  GroupLabel,
  useListContentStyle,
  useRefreshControl,
} from '../../components';
import { useFormatters } from '../../formatting';
import { useCurrencyConversion, useSyncNow } from '../../sync';
import { createThemedStyles } from '../../theme';
import { SyncBanners } from '../sync/SyncBanners';
import { ClaimRow } from './ClaimRow';
import type { HistoryEntry } from './historyEntries';
import { HistoryRow } from './HistoryRow';
import { SalesSummaryCard } from './SalesSummaryCard';

type HistoryListProps = { assets: readonly Asset[]; entries: readonly HistoryEntry[] };

export function HistoryList({ assets, entries }: HistoryListProps): ReactElement {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const conversion = useCurrencyConversion();
  const totals = useMemo(() => calculateSalesTotals(assets, conversion), [assets, conversion]);
  const contentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(useSyncNow());
  const listRef = useRef<FlashListRef<HistoryEntry>>(null);
  useScrollToTop(listRef);

  function renderEntry({ item: entry }: { item: HistoryEntry }): ReactElement {
    if (entry.type === 'month') {
      return <GroupLabel title={formatDate(entry.date, 'monthYear')} isInList />;
    }
    const { asset, date, isFirst, isLast } = entry;
    return <HistoryRow asset={asset} date={date} isFirst={isFirst} isLast={isLast} />;
  }

  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderEntry}
      // By default a new sale would be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View style={styles.header}>
          <SyncBanners />
          {totals.saleCount > 0 && <SalesSummaryCard {...totals} />}
          <ClaimRow assets={assets} />
        </View>
      }
      ListFooterComponent={<ExchangeRateNote rateDate={totals.received.rateDate} />}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingTop: spacing.xs },
  footer: { paddingTop: spacing.md },
}));
