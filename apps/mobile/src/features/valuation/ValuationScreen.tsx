import { isPricedAsset, type Asset } from '@inventory/core';
import type { ReactElement } from 'react';
import { NavigationHeader, Screen } from '../../components';
import type { RootScreenProps } from '../../navigation';
import { useToday } from '../../session';
import { AssetLoader } from '../asset/AssetLoader';
import { DepreciationSection } from './DepreciationSection';
import { ManualValueSection } from './ManualValueSection';
import { MarketPriceSection } from './MarketPriceSection';
import { ValueSummaryCard } from './ValueSummaryCard';

function Valuation({ asset }: { asset: Asset }): ReactElement {
  const today = useToday();
  return (
    <Screen header={<NavigationHeader title="What is it worth?" />}>
      {isPricedAsset(asset) && (
        <>
          <ValueSummaryCard asset={asset} today={today} />
          <DepreciationSection asset={asset} today={today} />
          <MarketPriceSection asset={asset} today={today} />
          <ManualValueSection asset={asset} today={today} />
        </>
      )}
    </Screen>
  );
}

export function ValuationScreen({ route }: RootScreenProps<'Valuation'>): ReactElement {
  return (
    <AssetLoader
      assetId={route.params.assetId}
      render={({ asset }) => <Valuation asset={asset} />}
    />
  );
}
