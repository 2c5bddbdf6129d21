import { convertCurrency, sumMoney } from '@inventory/core';
import { mergeRates } from './mergeRates';

const BASE_RATES = {
  date: '2026-09-29',
  unitsPerEuro: { EUR: 1, USD: 1, AED: 3.6725, XOF: 655.957 },
};
const ECB_RATES = { date: '2027-01-08', unitsPerEuro: { EUR: 1, USD: 1.25 } };

const exchangeRates = mergeRates(BASE_RATES, ECB_RATES);

test('retains the rate of a currency that is pegged to the dollar', () => {
  expect(convertCurrency({ amountMinor: 10_000, currency: 'USD' }, 'AED', exchangeRates)).toBe(
    36_725,
  );
});

test('retains the rate of a currency that is pegged to the euro', () => {
  expect(exchangeRates.unitsPerEuro.XOF).toBe(655.957);
});

test.each([
  ['USD', 'EUR', '2027-01-08'],
  ['AED', 'EUR', '2026-09-29'],
  ['USD', 'AED', '2026-09-29'],
])('a total of %s in %s shows the rate date %s', (currency, homeCurrency, expectedDate) => {
  expect(sumMoney([{ currency }], () => 100, { homeCurrency, exchangeRates }).rateDate).toBe(
    expectedDate,
  );
});

test('ignores ECB rates that are older than the base rates', () => {
  expect(mergeRates(BASE_RATES, { ...ECB_RATES, date: '2026-09-01' })).toBe(BASE_RATES);
});
