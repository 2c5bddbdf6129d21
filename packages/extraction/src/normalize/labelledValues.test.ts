import { buildTable } from '../../test/fixtures';
import { readHtml } from './htmlLines';
import { joinLabelledValues } from './labelledValues';

test.each([
  ['joins a label, a symbol and a number', ['Total', '€', '9,50'], ['Total: € 9,50']],
  ['joins a quantity label and its count', ['Qty', '2'], ['Qty: 2']],
  ['joins an attribute and its value', ['Size', '10'], ['Size: 10']],
  ['drops a shipping method', ['Shipping', 'Express', '$9.50'], ['Shipping: $9.50']],
  ['drops a card number before the amount', ['Visa', '****1234', '$9.50'], ['Visa: $9.50']],
  [
    'keeps a header row apart from the first item',
    ['Item', 'Size', 'Lamp'],
    ['Item', 'Size', 'Lamp'],
  ],
  ['keeps a product apart from its price', ['Lamp', '$9.50'], ['Lamp', '$9.50']],
  [
    "keeps an item's delivery note apart from its price",
    ['Lamp<br>Free delivery', '$9.50'],
    ['Lamp', 'Free delivery', '$9.50'],
  ],
])('%s', (_, cells, expectedTexts) => {
  const lines = joinLabelledValues(readHtml(buildTable(cells)).lines);

  expect(lines.map(({ text }) => text)).toEqual(expectedTexts);
});
