import { createFormatters } from '../../formatting/createFormatters';
import { describeProgress } from './describeProgress';

const formatters = createFormatters('en-US', () => new Date());

test('gives no count before the search has found a message', () => {
  const progress = { processedMessageCount: 0, totalMessageCount: 0, addedItemCount: 0 };

  expect(describeProgress(progress, formatters)).toBe('Looking for orders');
});

test('counts the messages and the added items', () => {
  const progress = { processedMessageCount: 86, totalMessageCount: 5000, addedItemCount: 1 };

  expect(describeProgress(progress, formatters)).toBe('86 of 5,000 · 1 item so far');
});
