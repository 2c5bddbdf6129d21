import type { MoneyTotal } from '@inventory/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GroupLabel, MoneyTotalNote } from '../../components';
import { useFormatters } from '../../formatting';
import { createThemedStyles } from '../../theme';
import { ReviewBanner } from '../review/ReviewBanner';
import { StatusBanners } from '../sync/StatusBanners';

type InventoryListHeaderProps = { assetCount: number; totalValue: MoneyTotal };

export function InventoryListHeader({
  assetCount,
  totalValue,
}: InventoryListHeaderProps): ReactElement {
  const styles = useStyles();
  const { formatCount, formatEstimate } = useFormatters();

  return (
    <View style={styles.header}>
      <StatusBanners />
      <ReviewBanner />
      <GroupLabel title={formatCount(assetCount, 'item')} value={formatEstimate(totalValue)} />
      <MoneyTotalNote total={totalValue} isEstimate align="right" style={styles.note} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  note: { marginTop: -spacing.sm, marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
}));
