import fc from 'fast-check';
import { formatValueChange } from './formatValueChange';

function formatParts(purchasesMinor, disposalsMinor, revaluationMinor) {
  const endValue = { amountMinor: 1_000_040, currency: 'USD' };
  const totalChangeMinor = purchasesMinor + disposalsMinor + revaluationMinor;
  return formatValueChange(
    { endValue, totalChangeMinor, purchasesMinor, disposalsMinor, revaluationMinor },
    'en-US',
  );
}

const parseCents = (text) => Math.round(Number(text.replace('−', '-').replace(/[$,]/g, '')) * 100);

test('the displayed parts add up to the displayed total', () => {
  const amountArbitrary = fc.integer({ min: -5_000, max: 5_000 });
  const property = fc.property(amountArbitrary, amountArbitrary, amountArbitrary, (...amounts) => {
    const { purchases, disposals, revaluation, totalChange } = formatParts(...amounts);
    expect(parseCents(purchases) + parseCents(disposals) + parseCents(revaluation)).toBe(
      parseCents(totalChange),
    );
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('the displayed start value and total change add up to the end value', () => {
  // The exact start value is 9,979.80.
  expect(formatParts(2_060, 0, 0)).toMatchObject({
    startValue: '$9,979',
    totalChange: '+$21',
    endValue: '$10,000',
  });
});

test('shows a small part in whole units beside a large one', () => {
  expect(formatParts(24_348, 0, -414)).toMatchObject({ purchases: '+$243', revaluation: '−$4' });
});

test('shows decimals when every amount is below 10', () => {
  expect(formatParts(0, 0, -414)).toMatchObject({ purchases: '$0', totalChange: '−$4.14' });
});
