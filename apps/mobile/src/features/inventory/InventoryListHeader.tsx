import { sumMoney } from '@inventory/core';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GroupLabel, MoneyTotalNote } from '../../components';
import { useFormatters } from '../../formatting';
import { useCurrencyConversion } from '../../sync';
import { createThemedStyles } from '../../theme';
import { StatusBanners } from '../home/StatusBanners';
import { ReviewBanner } from '../review/ReviewBanner';
import type { InventoryEntry } from './inventoryEntries';

type InventoryListHeaderProps = { entries: readonly InventoryEntry[] };

/** The banners, then the count and the total value of `entries`. */
export function InventoryListHeader({ entries }: InventoryListHeaderProps): ReactElement {
  const styles = useStyles();
  const { formatCount, formatEstimate } = useFormatters();
  const conversion = useCurrencyConversion();
  const totalValue = useMemo(
    () => sumMoney(entries, ({ value }) => value.totalValueMinor, conversion),
    [entries, conversion],
  );

  return (
    <View style={styles.header}>
      <StatusBanners />
      <ReviewBanner />
      <GroupLabel title={formatCount(entries.length, 'item')} value={formatEstimate(totalValue)} />
      <MoneyTotalNote total={totalValue} isEstimate align="right" style={styles.note} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  note: { marginTop: -spacing.sm, marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
}));
