import { OVERSIZED_ORDER } from '../edgeCaseOrders';
import { getPastDate } from '../pastDate';
import type { Scenario } from '../scenario';
import { buildLaptopOrder, CHAIRS_ORDER, openOnlyItem, scrollToText } from '../singleItemScenario';

const EXPIRED_MARKET_PRICE = {
  marketPriceMinor: 128_000,
  marketPriceDate: getPastDate(90),
  marketPriceSource: 'price_file',
} as const;

export const scenarios: Scenario[] = [
  {
    name: 'valuation-depreciation',
    isMain: true,
    ...openOnlyItem(buildLaptopOrder(), 'Worth today'),
    expectedText: 'What is it worth?',
  },
  {
    name: 'valuation-market-cap',
    ...openOnlyItem(buildLaptopOrder({ marketPriceMinor: 128_000 }), 'Worth today'),
    expectedText: 'Counts until',
  },
  {
    name: 'valuation-manual-value-and-expired-price',
    ...openOnlyItem(
      buildLaptopOrder({ ...EXPIRED_MARKET_PRICE, manualValueMinor: 170_000 }),
      'Worth today',
    ),
    interact: scrollToText('Reset to the estimate'),
  },
  {
    name: 'valuation-record-price',
    ...openOnlyItem(CHAIRS_ORDER, 'Worth today', 'Record a market price'),
    expectedText: 'Typical sold price each',
  },
  {
    name: 'valuation-oversized',
    isMain: true,
    ...openOnlyItem(OVERSIZED_ORDER, 'Worth today'),
    expectedText: 'What is it worth?',
  },
];
