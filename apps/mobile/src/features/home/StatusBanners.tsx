import type { ReactElement } from 'react';
import { GmailNotice } from '../gmail/GmailNotice';
import { SyncBanners } from '../sync/SyncBanners';
import { FirstSyncCard } from './FirstSyncCard';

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
