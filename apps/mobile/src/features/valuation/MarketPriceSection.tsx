import {
  MAX_MARKET_PRICE_AGE_DAYS,
  type Asset,
  type CalendarDate,
  type Money,
  type RecordMarketPrice,
} from '@inventory/core';
import Eraser from 'lucide-react-native/icons/eraser';
import Search from 'lucide-react-native/icons/search';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { ListGroup, ListRow, SectionHeader, useSheet } from '../../components';
import { useOpenUrl } from '../../device/useOpenUrl';
import { useFormatters } from '../../formatting';
import { useCommitWithToast } from '../asset/useCommitWithToast';
import { MarketPriceRows } from './MarketPriceRows';
import { createSoldListingsLink } from './soldListings';
import { UnitAmountSheet } from './UnitAmountSheet';

type MarketPriceSectionProps = { asset: Asset; today: CalendarDate };

export function MarketPriceSection({ asset, today }: MarketPriceSectionProps): ReactElement {
  const { locale } = useFormatters();
  const commitWithToast = useCommitWithToast();
  const openUrl = useOpenUrl();
  const sheet = useSheet();
  const { domain, url } = createSoldListingsLink(asset, locale);

  function createMutation(marketPrice: Money | null): RecordMarketPrice {
    return { type: 'recordMarketPrice', assetId: asset.id, marketPrice };
  }

  return (
    <>
      <SectionHeader title="Market price" />
      <MarketPriceRows asset={asset} today={today} />
      <ListGroup>
        <ListRow
          icon={Search}
          title="Check sold listings"
          subtitle={`What buyers paid on ${domain}`}
          accessory="external"
          onPress={() => openUrl(url)}
        />
        <ListRow icon={Store} title="Record a market price" onPress={sheet.open} />
        {asset.marketPriceMinor !== null && (
          <ListRow
            icon={Eraser}
            iconTone="neutral"
            title="Clear the market price"
            accessory="none"
            onPress={() => commitWithToast(createMutation(null), 'Market price cleared')}
          />
        )}
      </ListGroup>
      <UnitAmountSheet
        {...sheet.props}
        asset={asset}
        title="Record a market price"
        label="Typical sold price"
        hint={`The estimate won’t go above this for the next ${MAX_MARKET_PRICE_AGE_DAYS} days.`}
        initialAmountMinor={asset.marketPriceMinor}
        createMutation={createMutation}
      />
    </>
  );
}
