import { assignColumn } from './assignColumn';

test('takes the column from the field that had it', () => {
  expect(assignColumn({ name: 0, unitPrice: 1 }, 'totalPrice', 1)).toEqual({
    name: 0,
    totalPrice: 1,
  });
});

test('removes the field when the column is null', () => {
  expect(assignColumn({ name: 0, room: 2 }, 'room', null)).toStrictEqual({ name: 0 });
});
