import { writeDemoReceipts } from '@inventory/dev-server/demo/demoReceipts';
import { OVERSIZED_ITEM, OVERSIZED_ORDER } from '../edgeCaseOrders';
import { retryWithStalledQuery } from '../queryFaults';
import type { Scenario } from '../scenario';
import { deleteInventory } from '../seedInventory';
import { buildLaptopOrder, CHAIRS_ORDER, openOnlyItem, scrollToText } from '../singleItemScenario';

const SALE = { daysAgo: 12, totalMinor: 155_000 };

export const scenarios: Scenario[] = [
  {
    name: 'detail-depreciation',
    isMain: true,
    ...openOnlyItem(buildLaptopOrder()),
    expectedText: 'Worth today',
  },
  {
    name: 'detail-proof',
    isMain: true,
    ...openOnlyItem(buildLaptopOrder(), 'Transaction ID'),
    interact: scrollToText('Proof of purchase'),
    expectedText: 'Open email in Gmail',
  },
  {
    name: 'detail-source-forward',
    ...openOnlyItem({ ...buildLaptopOrder(), source: 'forward' }),
    interact: scrollToText('Proof of purchase'),
  },
  {
    name: 'detail-source-file',
    ...openOnlyItem({ ...buildLaptopOrder(), source: 'file_import' }),
    interact: scrollToText('Proof of purchase'),
  },
  {
    name: 'detail-source-photo',
    hasDemoInventory: true,
    prepare: ({ server, session }) =>
      writeDemoReceipts(server.dependencies, session.account.userId),
    taps: ['Inventory', /^Trek FX 3/],
    interact: scrollToText('Proof of purchase'),
    expectedText: 'Tap to view full screen',
  },
  {
    name: 'detail-insurance',
    ...openOnlyItem(buildLaptopOrder()),
    interact: scrollToText('I no longer have it'),
  },
  {
    name: 'detail-market-cap',
    ...openOnlyItem(buildLaptopOrder({ marketPriceMinor: 128_000 })),
    expectedText: 'Market cap',
  },
  {
    name: 'detail-manual-value',
    ...openOnlyItem(buildLaptopOrder({ manualValueMinor: 170_000 })),
    expectedText: 'Set by you',
  },
  {
    name: 'detail-holds-value',
    ...openOnlyItem(buildLaptopOrder({ name: 'Gold signet ring', category: 'jewelry' })),
    expectedText: 'The same as you paid',
  },
  {
    name: 'detail-quantity',
    isMain: true,
    ...openOnlyItem(CHAIRS_ORDER),
    expectedText: 'Worth today',
  },
  {
    name: 'detail-manual-entry',
    ...openOnlyItem(CHAIRS_ORDER),
    interact: scrollToText('I no longer have it'),
  },
  {
    name: 'detail-oversized',
    isMain: true,
    ...openOnlyItem(OVERSIZED_ORDER),
    expectedText: 'Worth today',
  },
  {
    name: 'detail-sold',
    isMain: true,
    ...openOnlyItem(buildLaptopOrder({ sale: SALE, buyerNote: 'Priya, paid in cash' })),
    expectedText: 'Undo sale',
  },
  {
    name: 'detail-removed',
    isMain: true,
    ...openOnlyItem({
      ...OVERSIZED_ORDER,
      items: [{ ...OVERSIZED_ITEM, removal: { daysAgo: 1, reason: 'stolen' } }],
    }),
    expectedText: 'Undo removal',
  },
  {
    name: 'detail-undo-sale',
    ...openOnlyItem(buildLaptopOrder({ sale: SALE }), 'Undo sale'),
    expectedText: 'Undo this sale?',
  },
  {
    name: 'detail-delete',
    isMain: true,
    ...openOnlyItem(buildLaptopOrder(), 'Delete item'),
    expectedText: 'This can’t be undone',
  },
  {
    name: 'detail-loading',
    deviceState: { failingQueryPattern: 'document from snapshots' },
    ...openOnlyItem(buildLaptopOrder()),
    interact: retryWithStalledQuery,
  },
  {
    name: 'detail-error',
    deviceState: { failingQueryPattern: 'document from snapshots' },
    ...openOnlyItem(buildLaptopOrder()),
    expectedText: 'Can’t show this item',
  },
  {
    name: 'detail-offline',
    ...openOnlyItem(buildLaptopOrder()),
    interact: ({ goOffline }) => goOffline(),
    expectedText: /offline/i,
  },
  {
    name: 'detail-deleted-elsewhere',
    ...openOnlyItem(buildLaptopOrder()),
    interact: deleteInventory,
    expectedText: 'This item was deleted',
  },
];
