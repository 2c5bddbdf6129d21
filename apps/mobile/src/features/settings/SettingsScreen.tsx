import type { ReactElement } from 'react';
import { LargeTitleHeader, Screen } from '../../components';
import { useSyncNow } from '../../sync';
import { AccountGroup } from '../account/AccountGroup';
import { ForwardingAddressCard } from '../forwarding/ForwardingAddressCard';
import { GmailCard } from '../gmail/GmailCard';
import { SyncBanners } from '../sync/SyncBanners';
import { DataGroup } from './DataGroup';
import { EmailImportGroup } from './EmailImportGroup';
import { PreferencesGroup } from './PreferencesGroup';

export function SettingsScreen(): ReactElement {
  const syncNow = useSyncNow();
  return (
    <Screen header={<LargeTitleHeader title="Settings" />} onRefresh={syncNow}>
      <SyncBanners />
      <GmailCard />
      <ForwardingAddressCard />
      <PreferencesGroup />
      <DataGroup />
      <EmailImportGroup />
      <AccountGroup />
    </Screen>
  );
}
