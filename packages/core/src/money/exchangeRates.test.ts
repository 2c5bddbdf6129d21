import { convertCurrency } from './exchangeRates';

const exchangeRates = { date: '2027-01-07', unitsPerEuro: { EUR: 1, USD: 1.25, JPY: 150 } };

test('converts between currencies with different minor units', () => {
  const convertedMinor = convertCurrency(
    { amountMinor: 1_000, currency: 'USD' },
    'JPY',
    exchangeRates,
  );

  expect(convertedMinor).toBe(1_200); // 10 USD / 1.25 * 150
});

test('returns undefined for a currency without a rate', () => {
  expect(
    convertCurrency({ amountMinor: 1_000, currency: 'KWD' }, 'USD', exchangeRates),
  ).toBeUndefined();
});

test('needs no rates when the currencies are equal', () => {
  expect(convertCurrency({ amountMinor: 1_000, currency: 'KWD' }, 'KWD', null)).toBe(1_000);
});
