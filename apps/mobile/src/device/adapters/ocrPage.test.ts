import { convertToOcrPage } from './ocrPage';

const image = { uri: 'file:///cache/receipt.jpg', width: 1500, height: 2000 };

test('lists the lines of every block with their boxes', () => {
  const blocks = [
    { lines: [{ text: 'DRILL', boundingBox: { x: 10, y: 20, width: 300, height: 40 } }] },
    { lines: [{ text: '129.00', boundingBox: { x: 900, y: 22, width: 150, height: 38 } }] },
  ];

  expect(convertToOcrPage({ blocks }, image)).toEqual({
    width: 1500,
    height: 2000,
    lines: [
      { text: 'DRILL', x: 10, y: 20, width: 300, height: 40 },
      { text: '129.00', x: 900, y: 22, width: 150, height: 38 },
    ],
  });
});

test('omits a line with an empty bounding box', () => {
  const blocks = [{ lines: [{ text: 'DRILL', boundingBox: {} }] }];

  expect(convertToOcrPage({ blocks }, image).lines).toEqual([]);
});
