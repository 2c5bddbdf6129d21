import { describeRoughAge } from './describeAge';

test.each([
  ['2027-01-08', 'About 1 month ago'],
  ['2026-07-08', 'About 6 months ago'],
  ['2026-01-08', 'About 1 year ago'],
  ['2021-10-01', 'About 5 years ago'],
])('describes %s on 2027-01-08 as "%s"', (purchaseDate, expectedText) => {
  expect(describeRoughAge(purchaseDate, '2027-01-08')).toBe(expectedText);
});
