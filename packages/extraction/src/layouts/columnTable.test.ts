import { buildTable, extractItemTuples } from '../../test/fixtures';

test('reads columns by their headers', () => {
  const html = buildTable(
    ['Pos.', 'Bezeichnung', 'Menge', 'Größe', 'Gesamt', 'MwSt.'],
    ['1', 'Wanderschuh', '2', '42', '238,00 €', '38,00 €'],
    ['Gesamtsumme', '238,00 €'],
  );

  expect(extractItemTuples({ html })).toEqual([['Wanderschuh', 2, 11_900]]);
});

test("does not read a bundle's options as items", () => {
  const html = buildTable(
    ['Items', 'Qty', 'Price'],
    ['Yoga kit<br>SKU: YK-1<br>1 x Mat $20.00<br>2 x Block $5.00', '1', '$30.00'],
    ['Subtotal', '$30.00'],
  );

  expect(extractItemTuples({ html })).toEqual([['Yoga kit', 1, 3_000]]);
});
