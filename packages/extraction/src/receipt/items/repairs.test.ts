import type { PaidRow } from './readings';
import { repairRows } from './repairs';

function repairAmounts(amountsMinor: (number | null)[], sumMinor: number) {
  const rows = amountsMinor.map((amountMinor): PaidRow => ({
    name: 'Mug',
    quantity: 1,
    amountMinor,
    foodMark: 'none',
  }));
  return repairRows(rows, sumMinor)?.map(({ amountMinor }) => amountMinor);
}

test('removes a currency symbol that was read as a digit', () => {
  expect(repairAmounts([83_000, 125], 3125)).toEqual([3000, 125]);
});

test('restores a leading "11" that was read as "1"', () => {
  expect(repairAmounts([199, 2500], 3699)).toEqual([1199, 2500]);
});

test('calculates the only illegible amount', () => {
  expect(repairAmounts([null, 125], 3125)).toEqual([3000, 125]);
});

test('subtracts a discount whose minus sign was lost', () => {
  expect(repairAmounts([2499, 275], 2224)).toEqual([2224]);
});

test('removes a row that the sum does not include', () => {
  expect(repairAmounts([2499, 275], 2499)).toEqual([2499]);
});

test('corrects nothing when either of two digits could be the misread one', () => {
  expect(repairAmounts([629, 649], 1178)).toBeUndefined();
});

test('does not replace a digit with one that looks different', () => {
  expect(repairAmounts([429], 529)).toBeUndefined();
});
