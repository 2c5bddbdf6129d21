import { readPlainText } from '../normalize/plainTextLines';
import { findOrderDate } from './orderDate';

function findDateInText(text, referenceDate) {
  return findOrderDate(readPlainText(text), { referenceDate, isMonthFirst: false });
}

test('prefers a labelled order date to the sent date', () => {
  expect(findDateInText('Order date\n3 May 2026', '2026-05-12')).toBe('2026-05-03');
});

test('prefers the sent date to an unlabelled date', () => {
  expect(findDateInText('Terms as of 1 January 2026', '2026-05-12')).toBe('2026-05-12');
});

test('ignores a labelled date that is days after the sent date', () => {
  expect(findDateInText('Date: 20 June 2026', '2026-05-12')).toBe('2026-05-12');
});

test('uses the first date when there is no sent date', () => {
  expect(findDateInText('Larch Goods\n3 May 2026', null)).toBe('2026-05-03');
});

test('never uses a delivery date', () => {
  expect(findDateInText('Estimated delivery\nFriday, 15 May 2026', null)).toBeNull();
});
