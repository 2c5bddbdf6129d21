import { createBundledRateTable } from './rateTable';

const { unitsPerEuro } = createBundledRateTable().getRates();

test('lists rates per euro by ISO 4217 code', () => {
  expect(unitsPerEuro).toMatchObject({ EUR: 1, XOF: expect.closeTo(655.957) }); // XOF is pegged.
});

test('omits cryptocurrencies', () => {
  expect(unitsPerEuro).not.toHaveProperty('BTC');
});
