import { selectTopItems } from './collections';

const compareLengths = (first, second) => first.length - second.length;

test('selects the first items of the sort order', () => {
  expect(selectTopItems(['cccc', 'bb', 'ddd', 'a'], 2, compareLengths)).toEqual(['a', 'bb']);
});

test('selects the earlier of two equal items', () => {
  expect(selectTopItems(['bb', 'cc', 'a', 'dd'], 2, compareLengths)).toEqual(['a', 'bb']);
});

test('sorts every item when there are fewer than count', () => {
  expect(selectTopItems(['bb', 'a'], 5, compareLengths)).toEqual(['a', 'bb']);
});
