import type { ReactElement } from 'react';
import { GmailNotice } from '../gmail/GmailNotice';
import { FirstSyncCard } from './FirstSyncCard';
import { SyncBanners } from './SyncBanners';

/** The notices of Home and Inventory. They have no wrapper, so the parent's `gap` separates them. */
export function StatusBanners(): ReactElement {
  return (
    <>
      <SyncBanners />
      <FirstSyncCard />
      <GmailNotice />
    </>
  );
}
