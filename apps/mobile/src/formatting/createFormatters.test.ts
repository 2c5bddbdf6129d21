import { createFormatters } from './createFormatters';

const getCurrentTime = () => new Date('2027-01-08T12:00:00Z');
const formatters = createFormatters('en-US', getCurrentTime);

test.each([
  ['2027-01-08T12:03:00Z', 'just now'],
  ['2027-01-08T11:59:30Z', 'just now'],
  ['2027-01-08T11:56:00Z', '4 minutes ago'],
  ['2027-01-08T11:00:00Z', '1 hour ago'],
  ['2027-01-05T12:00:00Z', '3 days ago'],
  ['2027-01-01T12:00:00Z', 'Jan 1, 2027'],
])('formats the timestamp %s as "%s"', (timestamp, expectedText) => {
  expect(formatters.formatRelativeTime(timestamp)).toBe(expectedText);
});

test.each([
  ['2027-01-09', 'Jan 9, 2027'],
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-06', 'Jan 6, 2027'],
])('formats the date %s as "%s"', (date, expectedText) => {
  expect(formatters.formatRelativeDate(date)).toBe(expectedText);
});

test.each([
  [0, '0 items'],
  [1, '1 item'],
  [1204, '1,204 items'],
])('formats the count %i as "%s"', (count, expectedText) => {
  expect(formatters.formatCount(count, 'item')).toBe(expectedText);
});

test.each([
  [0.684, '68%'],
  [-0.25, '−25%'],
  [-0.001, '0%'],
])('formats the fraction %d as "%s"', (fraction, expectedText) => {
  expect(formatters.formatPercent(fraction)).toBe(expectedText);
});

test.each([
  ['USD', 'en-US', '$'],
  ['EUR', 'de-DE', '€'],
  ['KWD', 'en-US', 'KWD'],
])('returns the symbol of %s in %s', (currency, locale, expectedSymbol) => {
  expect(createFormatters(locale, getCurrentTime).getCurrencySymbol(currency)).toBe(expectedSymbol);
});
