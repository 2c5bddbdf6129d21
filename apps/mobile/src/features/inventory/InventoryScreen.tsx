import type { ReactElement } from 'react';
import { LargeTitleHeader, Screen } from '../../components';
import { useSyncNow } from '../../sync';
import { SyncBanners } from '../sync/SyncBanners';

export function InventoryScreen(): ReactElement {
  const syncNow = useSyncNow();
  return (
    <Screen header={<LargeTitleHeader title="Inventory" />} onRefresh={syncNow}>
      <SyncBanners />
    </Screen>
  );
}
