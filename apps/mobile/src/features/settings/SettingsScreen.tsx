import type { ReactElement } from 'react';
import { LargeTitleHeader, Screen } from '../../components';
import { useSyncNow } from '../../sync';
import { SyncBanners } from '../sync/SyncBanners';

export function SettingsScreen(): ReactElement {
  const syncNow = useSyncNow();
  return (
    <Screen header={<LargeTitleHeader title="Settings" />} onRefresh={syncNow}>
      <SyncBanners />
    </Screen>
  );
}
