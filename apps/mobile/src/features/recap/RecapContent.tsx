import { calculateRecap, type InventoryHistory, type Purchase, type Recap } from '@inventory/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, useState, type ReactElement } from 'react';
import { Banner, ExchangeRateNote, Screen } from '../../components';
import { useToday } from '../../session';
import { useAccount, useCurrencyConversion, useSyncNow } from '../../sync';
import { SyncBanners } from '../sync/SyncBanners';
import { ChangeSection } from './ChangeSection';
import { RecapAssetSections } from './RecapAssetSections';
import { RecapHero } from './RecapHero';
import { listRecapPages } from './recapPages';
import { ReminderCard } from './ReminderCard';
import { TotalsSection } from './TotalsSection';
import { WarrantySection } from './WarrantySection';
import { getWeekdayName } from './weekdays';

const CURRENT_WEEK_INDEX = 0;
const LAST_WEEK_INDEX = 1;

type RecapContentProps = InventoryHistory & {
  recaps: readonly Recap[];
  purchaseById: ReadonlyMap<string, Purchase>;
};

export function RecapContent({
  recaps,
  assets,
  snapshots,
  purchaseById,
}: RecapContentProps): ReactElement {
  const { recapWeekday } = useAccount().settings;
  const conversion = useCurrencyConversion();
  const today = useToday();
  const syncNow = useSyncNow();
  const pages = useMemo(
    () => listRecapPages({ recaps, assets, recapWeekday, today }),
    [recaps, assets, recapWeekday, today],
  );
  const [selectedIndex, setSelectedIndex] = useState(LAST_WEEK_INDEX);
  const page = pages[selectedIndex] ?? pages[CURRENT_WEEK_INDEX];
  const recap = useMemo(
    () => page.storedRecap ?? calculateRecap({ assets, snapshots }, page.week, conversion),
    [page, assets, snapshots, conversion],
  );
  const pageIndex = pages.indexOf(page);

  const hero = (
    <RecapHero
      recap={recap}
      isCurrentWeek={pageIndex === CURRENT_WEEK_INDEX}
      hasEarlierWeek={pageIndex < pages.length - 1}
      onEarlierPress={() => setSelectedIndex(pageIndex + 1)}
      onLaterPress={() => setSelectedIndex(pageIndex - 1)}
    />
  );

  return (
    <Screen hero={hero} onRefresh={syncNow}>
      <SyncBanners />
      {pages.length === 1 && (
        <Banner
          tone="positive"
          icon={CalendarDays}
          message={`Your first full recap arrives on ${getWeekdayName(recapWeekday)}.`}
        />
      )}
      <ChangeSection recap={recap} />
      <RecapAssetSections recap={recap} assets={assets} purchaseById={purchaseById} />
      {pageIndex <= LAST_WEEK_INDEX && <WarrantySection assets={assets} today={today} />}
      <TotalsSection recap={recap} />
      <ReminderCard />
      <ExchangeRateNote rateDate={recap.change.endValue.rateDate} />
    </Screen>
  );
}
