import { calculateInventoryTotals, listHoldings, type InventoryHistory } from '@inventory/core';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { ExchangeRateNote, MoneyTotalNote } from '../../components';
import { RecapButton } from '../recap/RecapButton';
import { ReviewBanner } from '../review/ReviewBanner';
import { calculateWeeklyChange, type DashboardInput } from './dashboardFigures';
import { HomeHero } from './HomeHero';
import { HomeLayout } from './HomeLayout';
import { RecentAssetsSection } from './RecentAssetsSection';
import { SpendingSection } from './SpendingSection';
import { TotalsCard } from './TotalsCard';
import { TotalValueChart } from './TotalValueChart';
import { WeeklyChange } from './WeeklyChange';

type DashboardProps = InventoryHistory & Pick<DashboardInput, 'today' | 'conversion'>;

export function Dashboard({ assets, snapshots, today, conversion }: DashboardProps): ReactElement {
  const input = useMemo(
    () => ({ assets, holdings: listHoldings({ assets, snapshots }), today, conversion }),
    [assets, snapshots, today, conversion],
  );
  const totals = useMemo(
    () => calculateInventoryTotals(assets, today, conversion),
    [assets, today, conversion],
  );
  const weeklyChange = useMemo(() => calculateWeeklyChange(input), [input]);
  // The totals are drawn first. The charts and the recent assets follow in a background render.
  const deferredInput = useDeferredValue<DashboardInput | null>(input, null);

  const hero = (
    <HomeHero
      totalValue={totals.value}
      trailing={<RecapButton />}
      chart={<TotalValueChart input={deferredInput} />}
    >
      <MoneyTotalNote total={totals.value} isEstimate color="onHeroSecondary" />
      <WeeklyChange change={weeklyChange} />
    </HomeHero>
  );

  return (
    <HomeLayout hero={hero}>
      {totals.assetCount === 0 && <ReviewBanner />}
      <TotalsCard totals={totals} />
      {deferredInput && (
        <>
          <SpendingSection assets={deferredInput.assets} conversion={deferredInput.conversion} />
          <RecentAssetsSection assets={deferredInput.assets} />
        </>
      )}
      <ExchangeRateNote rateDate={totals.value.rateDate} />
    </HomeLayout>
  );
}
