import { buildAsset, buildAttachment, buildPurchase } from '../../test';
import { calculateProofCoverage } from './proofCoverage';

const SOURCES = {
  purchaseById: new Map([['withId', buildPurchase({ transactionId: 'W-1048' })]]),
  attachmentsByParentId: new Map([
    ['withReceipt', [buildAttachment({ parentId: 'withReceipt', kind: 'receipt' })]],
    ['withPhoto', [buildAttachment({ parentId: 'withPhoto' })]],
  ]),
};

function calculatePercent(...assetOverrides) {
  const conversion = { homeCurrency: 'USD', exchangeRates: null };
  return calculateProofCoverage(assetOverrides.map(buildAsset), SOURCES, conversion).percent;
}

test.each([
  ['a transaction ID', 100, { purchaseId: 'withId' }],
  ['a receipt', 100, { purchaseId: 'withReceipt' }],
  ['only a photo', 0, { id: 'withPhoto' }],
])('an asset with %s has %i percent', (_description, expectedPercent, overrides) => {
  expect(calculatePercent(overrides)).toBe(expectedPercent);
});

test('weights an asset by the replacement cost of its whole quantity', () => {
  const percent = calculatePercent(
    { purchaseId: 'withId', replacementCostMinor: 1_500, quantity: 2 },
    { unitPriceMinor: 1_000 },
  );

  expect(percent).toBe(75); // 3_000 of 4_000
});

test('does not round up to 100 while an asset has no proof', () => {
  expect(calculatePercent({ purchaseId: 'withId' }, { unitPriceMinor: 1 })).toBe(99);
});

test('counts assets when no cost can be converted', () => {
  expect(calculatePercent({ purchaseId: 'withId', currency: 'CHW' }, { currency: 'CHW' })).toBe(50);
});
