import { buildInventoryEntries } from '../../../test/buildInventoryEntries';
import { createFormatters } from '../../formatting/createFormatters';
import { formatValueCaption } from './formatValueCaption';

const formatters = createFormatters('en-US', () => new Date('2027-01-08T12:00:00Z'));

test.each([
  [{ category: 'electronics', purchaseDate: '2026-01-08' }, '−25%'],
  [{ category: 'electronics', purchaseDate: '2027-01-08' }, 'Full value'],
  [{ category: 'jewelry' }, 'Holds value'],
  [{ category: 'jewelry', quantity: 4, unitPriceMinor: 12_700 }, '4 × $127'],
  [{ unitPriceMinor: 10_000, manualValueMinor: 12_000 }, '+20%'],
  [{ unitPriceMinor: 0, manualValueMinor: 12_000 }, undefined],
])('describes %j as %s', (overrides, expectedCaption) => {
  const [entry] = buildInventoryEntries(overrides);

  expect(formatValueCaption(entry, formatters)).toBe(expectedCaption);
});
