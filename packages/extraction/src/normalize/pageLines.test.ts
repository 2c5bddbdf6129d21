import { readPages } from './pageLines';

function readBoxes(...boxes) {
  const lines = boxes.map((box) => ({ x: 0, y: 0, width: 40, height: 10, ...box }));
  return readPages([{ width: 600, height: 800, lines }]);
}

test('orders boxes by row and then from left to right', () => {
  const lines = readBoxes(
    { text: 'Total', y: 20 },
    { text: '5.00', x: 300 },
    { text: 'Lamp', y: 2 },
  );

  expect(lines).toMatchObject([
    { text: 'Lamp', rowIndex: 0 },
    { text: '5.00', rowIndex: 0 },
    { text: 'Total', rowIndex: 1 },
  ]);
});

test('joins boxes that are one space apart into a cell', () => {
  expect(readBoxes({ text: 'Desk' }, { text: 'lamp', x: 43 })).toMatchObject([
    { text: 'Desk lamp' },
  ]);
});
