import type { ReactElement } from 'react';
import { Text } from '../../components';
import { useFormatters } from '../../formatting';
import { NoItemsState } from '../add/NoItemsState';
import { ReviewBanner } from '../review/ReviewBanner';
import { HomeHero } from './HomeHero';
import { HomeLayout } from './HomeLayout';

export function EmptyHome({ homeCurrency }: { homeCurrency: string }): ReactElement {
  const { formatEstimate } = useFormatters();
  const zeroAmount = { amountMinor: 0, currency: homeCurrency };
  const hero = (
    <HomeHero totalValue={zeroAmount}>
      <Text variant="caption" color="onHeroSecondary">
        Total paid {formatEstimate(zeroAmount)}
      </Text>
    </HomeHero>
  );

  return (
    <HomeLayout hero={hero}>
      <ReviewBanner />
      <NoItemsState />
    </HomeLayout>
  );
}
