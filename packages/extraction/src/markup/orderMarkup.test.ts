import { readOrderMarkup } from './orderMarkup';

const EXPECTED_ORDER = {
  kind: 'purchase',
  merchant: 'Larch Goods',
  orderDate: '2026-05-03',
  transactionId: '1042',
  currency: 'EUR',
  totalMinor: 1_900,
  rows: [
    { name: 'Mug', quantity: 2, prices: [{ amountMinor: 950, basis: null }], discountMinor: 0 },
  ],
};

function buildJsonLd(overrides = {}) {
  const order = {
    '@context': 'https://schema.org',
    '@type': 'Order',
    merchant: { name: 'Larch Goods' },
    orderNumber: 1042,
    orderDate: '2026-05-03T23:30:00-08:00',
    priceCurrency: 'EUR',
    price: '19.00',
    acceptedOffer: { itemOffered: { name: 'Mug' }, price: 9.5, eligibleQuantity: { value: '2' } },
    ...overrides,
  };
  return `<script type="application/ld+json">${JSON.stringify(order)}</script>`;
}

test('reads an order in JSON-LD', () => {
  expect(readOrderMarkup(buildJsonLd(), 'USD')).toEqual([EXPECTED_ORDER]);
});

test('reads an order in microdata', () => {
  const html = `<div itemscope itemtype="https://schema.org/Order">
    <div itemprop="seller" itemscope itemtype="https://schema.org/Organization">
      <meta itemprop="name" content="Larch Goods">
    </div>
    <span itemprop="orderNumber">1042</span>
    <meta itemprop="orderDate" content="2026-05-03">
    <meta itemprop="priceCurrency" content="EUR"><meta itemprop="price" content="19.00">
    <div itemprop="acceptedOffer" itemscope itemtype="https://schema.org/Offer">
      <p itemprop="itemOffered" itemscope itemtype="https://schema.org/Product">
        <b itemprop="name">Mug</b>
      </p>
      <meta itemprop="price" content="9.50">
      <p itemprop="eligibleQuantity" itemscope itemtype="https://schema.org/QuantitativeValue">
        <meta itemprop="value" content="2">
      </p>
    </div>
  </div>`;

  expect(readOrderMarkup(html, 'USD')).toEqual([EXPECTED_ORDER]);
});

test.each([
  ['OrderCancelled', 'reversal'],
  ['OrderInTransit', 'other'],
])('classifies the status %s as %s', (status, kind) => {
  const html = buildJsonLd({ orderStatus: `https://schema.org/${status}` });

  expect(readOrderMarkup(html, 'USD')).toMatchObject([{ kind }]);
});

test.each(['19.000', '19.0000', '19,00'])('reads the price "%s" as 19', (price) => {
  expect(readOrderMarkup(buildJsonLd({ price }), 'USD')).toMatchObject([{ totalMinor: 1_900 }]);
});

test('ignores invalid JSON', () => {
  expect(readOrderMarkup(buildJsonLd().replace('}<', '<'), 'USD')).toEqual([]);
});
