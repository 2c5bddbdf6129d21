import { splitIntoLines } from './wordLines';

function buildWord(text, left, confidence = 90) {
  return { text, confidence, bbox: { x0: left, x1: left + text.length * 10, y0: 40, y1: 60 } };
}

test('splits a row at a wide gap and not at a space', () => {
  const words = [buildWord('DESK', 0), buildWord('LAMP', 50), buildWord('24.99', 300)];

  expect(splitIntoLines(words, 1)).toMatchObject([{ text: 'DESK LAMP' }, { text: '24.99' }]);
});

test('returns boxes in pixels of the original image', () => {
  expect(splitIntoLines([buildWord('LAMP', 100)], 2)).toEqual([
    { text: 'LAMP', x: 50, y: 20, width: 20, height: 10 },
  ]);
});

test('omits a short word of low confidence', () => {
  expect(splitIntoLines([buildWord('ee', 0, 12)], 1)).toEqual([]);
});
