import { createActivityListItems } from './activityListItems';

test('groups entries by their date in the time zone', () => {
  const entries = [
    { id: 'morning', receivedAt: '2027-01-08T18:00:00.000Z' },
    { id: 'evening', receivedAt: '2027-01-08T05:00:00.000Z' },
    { id: 'noon', receivedAt: '2027-01-07T22:00:00.000Z' },
  ];

  expect(createActivityListItems(entries, 'Pacific/Honolulu')).toMatchObject([
    { type: 'day', date: '2027-01-08' },
    { key: 'morning', isFirst: true, isLast: true },
    { type: 'day', date: '2027-01-07' },
    { key: 'evening', isFirst: true, isLast: false },
    { key: 'noon', isFirst: false, isLast: true },
  ]);
});
