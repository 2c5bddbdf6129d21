import { buildTable } from '../../test/fixtures';
import { readHtml } from './htmlLines';
import { moveValuesAfterLabels } from './readingOrder';

function reorderTable(...rows) {
  return moveValuesAfterLabels(readHtml(buildTable(...rows)).lines).map(({ text }) => text);
}

test('pairs a cell of labels with a cell of amounts', () => {
  expect(reorderTable(['Tax<br>Total', '$1.00<br>$9.00'])).toEqual([
    'Tax',
    '$1.00',
    'Total',
    '$9.00',
  ]);
});

test('pairs a row of field labels with the row below', () => {
  expect(reorderTable(['Order', 'Date'], ['1042', '2026-05-03'])).toEqual([
    'Order',
    '1042',
    'Date',
    '2026-05-03',
  ]);
});

test('keeps the order of an item with a variant and two prices', () => {
  expect(reorderTable(['Lamp<br>Brass', '$9.00<br>$7.00'])).toEqual([
    'Lamp',
    'Brass',
    '$9.00',
    '$7.00',
  ]);
});
