import {
  buildPage,
  buildTable,
  extractEmail,
  extractItemTuples,
  joinLines,
} from '../../test/fixtures';

const ORDER_HTML = buildTable(
  ['Order #1042'],
  ['Wireless headphones × 2', '$180.00'],
  ['Subtotal', '$180.00'],
  ['Shipping', '$5.00'],
  ['Total', '$185.00'],
);

test('returns the fields and items of a confirmation', () => {
  expect(extractEmail({ html: ORDER_HTML })).toEqual([
    {
      isPurchase: true,
      isReversal: false,
      merchant: 'Larch Goods',
      orderDate: '2026-05-12',
      transactionId: '1042',
      currency: 'USD',
      subtotalMinor: 18_000,
      totalMinor: 18_500,
      items: [
        {
          name: 'Wireless headphones',
          category: 'electronics',
          unitPriceMinor: 9_000,
          quantity: 2,
          isPhysical: true,
          confidence: 0.95,
        },
      ],
    },
  ]);
});

test('returns no purchase for a shipping notice that repeats the order', () => {
  expect(extractEmail({ subject: 'Your order has shipped', html: ORDER_HTML })).toMatchObject([
    { isPurchase: false, isReversal: false, items: [] },
  ]);
});

test('returns no purchase for an advertisement with prices', () => {
  expect(extractEmail({ subject: 'New in May', text: 'Desk lamp $30.00' })).toMatchObject([
    { isPurchase: false },
  ]);
});

test('returns no purchase for an advertisement that thanks for an earlier order', () => {
  const email = { subject: 'Thanks for shopping with us', text: 'Desk lamp $30.00' };

  expect(extractEmail(email)).toMatchObject([{ isPurchase: false }]);
});

test('sends the items of an order to review when no purchase is stated', () => {
  expect(extractEmail({ subject: 'News', html: ORDER_HTML })).toMatchObject([
    { isPurchase: true, items: [{ reviewReason: 'low_confidence' }] },
  ]);
});

test('returns no purchase for a confirmation code', () => {
  const email = { subject: 'Confirmation', text: 'Confirmation code: 123456' };

  expect(extractEmail(email)).toMatchObject([{ isPurchase: false }]);
});

test('returns a refund as a reversal with its order ID and items', () => {
  expect(extractEmail({ subject: 'Your refund', html: ORDER_HTML })).toMatchObject([
    {
      isPurchase: false,
      isReversal: true,
      transactionId: '1042',
      items: [{ name: 'Wireless headphones' }],
    },
  ]);
});

test('returns a purchase without items when only recommendations follow the total', () => {
  const text = joinLines('Order total: $30.00', 'You may also like', 'Desk lamp', '$30.00');

  expect(extractEmail({ text })).toMatchObject([
    { isPurchase: true, totalMinor: 3_000, items: [] },
  ]);
});

test('returns one result for each order that has its own total', () => {
  const text = joinLines(
    'Order #1042',
    'Mug $9.00',
    'Total $9.00',
    'Order #1043',
    'Desk lamp $30.00',
    'Total $30.00',
  );

  expect(extractEmail({ text })).toMatchObject([
    { transactionId: '1042', totalMinor: 900, items: [{ name: 'Mug' }] },
    { transactionId: '1043', totalMinor: 3_000, items: [{ name: 'Desk lamp' }] },
  ]);
});

test('names an item from the subject when the body lists none', () => {
  const email = { subject: 'Ordered: 2 x "Desk lamp"', text: 'Order total: $60.00' };

  expect(extractItemTuples(email)).toEqual([['Desk lamp', 2, null]]);
});

test('restores a truncated name from the text part', () => {
  const html = buildTable(['Adjustable brass de...', '$30.00'], ['Total', '$30.00']);

  expect(extractItemTuples({ html, text: 'Adjustable brass desk lamp' })).toEqual([
    ['Adjustable brass desk lamp', 1, 3_000],
  ]);
});

test('restores cents that the text part flattened', () => {
  const text = joinLines('Desk lamp', 'Quantity: 1', '$1875', 'Total $20.25');

  expect(extractItemTuples({ text })).toEqual([['Desk lamp', 1, 1_875]]);
});

test('keeps a whole price when only a small charge has cents', () => {
  const text = joinLines('Sofa', 'Quantity: 1', '$1875', 'Shipping $20.00', 'Total $1,895');

  expect(extractItemTuples({ text })).toEqual([['Sofa', 1, 187_500]]);
});

test("combines an attached invoice's items with the body's order number", () => {
  const page = buildPage(
    ['Invoice 9001'],
    ['Description', 'Qty', 'Amount'],
    ['Desk lamp', '2', '£60.00'],
    ['Total', '£60.00'],
  );

  expect(extractEmail({ text: 'Order 1042', pdfAttachments: [[page]] })).toMatchObject([
    {
      transactionId: '1042',
      currency: 'GBP',
      items: [{ name: 'Desk lamp', unitPriceMinor: 3_000 }],
    },
  ]);
});

test('does not read the fees in attached terms as items', () => {
  const page = buildPage(['Reminder letter', '$5.00']);

  expect(extractItemTuples({ text: 'Order total: $30.00', pdfAttachments: [[page]] })).toEqual([]);
});

test('uses schema.org markup when the text shows no items', () => {
  const order = {
    '@context': 'https://schema.org',
    '@type': 'Order',
    acceptedOffer: { itemOffered: { name: 'Desk lamp' }, price: '30.00' },
  };
  const html = `<script type="application/ld+json">${JSON.stringify(order)}</script>Total $30.00`;

  expect(extractItemTuples({ html })).toEqual([['Desk lamp', 1, 3_000]]);
});

test.each([
  ['German', 'Bestellnummer', 'Anzahl', 'Versandkosten', 'Gesamtbetrag'],
  ['French', 'Numéro de commande', 'Quantité', 'Frais de port', 'Total TTC'],
  ['Spanish', 'Nº de pedido', 'Cantidad', 'Gastos de envío', 'Importe total'],
  ['Italian', "Numero d'ordine", 'Quantità', 'Spese di spedizione', 'Totale ordine'],
  ['Dutch', 'Bestelnummer', 'Aantal', 'Verzendkosten', 'Totaalbedrag'],
])('reads labels in %s', (_, orderId, quantity, shipping, total) => {
  const html = buildTable(
    [orderId, '1042'],
    ['Monitor'],
    [quantity, '2'],
    ['1.058,00 €'],
    [shipping, '4,90 €'],
    [total, '1.062,90 €'],
  );

  expect(extractEmail({ html })).toMatchObject([
    {
      transactionId: '1042',
      totalMinor: 106_290,
      items: [{ quantity: 2, unitPriceMinor: 52_900, confidence: 0.95 }],
    },
  ]);
});
