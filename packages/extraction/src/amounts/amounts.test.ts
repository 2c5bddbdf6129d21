import { convertToMinor, findAmounts } from './amounts';

function parseAmounts(text, currency) {
  return findAmounts(text).map((amount) => convertToMinor(amount, currency));
}

test.each([
  ['$1,299.00', 'USD', 129_900],
  ['US $5', 'USD', 500],
  ['1.299,00 €', 'EUR', 129_900],
  ['1 299,00 €', 'EUR', 129_900],
  ['EUR 7,45', 'EUR', 745],
  ['14.5 EUR', 'EUR', 1_450],
  ['€ 49,-', 'EUR', 4_900],
  ["CHF 1'250.50", 'CHF', 125_050],
  ['5 196 kr', 'SEK', 519_600],
  ['¥1,500', 'JPY', 1_500],
  ['KWD 1.250', 'KWD', 1_250],
  ['Rs. 1,24,999.00', 'INR', 12_499_900],
])('parses %s', (text, currency, expectedMinor) => {
  expect(parseAmounts(text, currency)).toEqual([expectedMinor]);
});

test.each(['Order 1042', '12.05.2026', '8.25% tax', '002.638.50', '1.5 litres'])(
  'finds no amount in "%s"',
  (text) => {
    expect(findAmounts(text)).toEqual([]);
  },
);

test('gives a symbol between a count and a price to the price', () => {
  expect(parseAmounts('2 € 9,99', 'EUR')).toEqual([999]);
});

test.each(['-$5.00', '- $5.00', '$-5.00', '-5,00 €', 'Coupon: - EUR 5,00'])(
  'marks %s as negative',
  (text) => {
    expect(findAmounts(text)).toMatchObject([{ isNegative: true }]);
  },
);

test('does not read the dash between a name and its price as a minus sign', () => {
  expect(findAmounts('Bike pump - $25.00')).toMatchObject([{ isNegative: false }]);
});

test('does not convert an amount in another currency', () => {
  expect(parseAmounts('£5.00', 'USD')).toEqual([null]);
});

test('does not convert an amount above the largest stored amount', () => {
  expect(parseAmounts('$999999999999.00', 'USD')).toEqual([null]);
});
