import { createFormatters } from '../../formatting/createFormatters';
import { describeOutcome, getSenderName } from './describeOutcome';

const formatters = createFormatters('en-US', () => new Date());

test.each([
  ['items_added', 3, 0, '3 items added'],
  ['items_added', 3, 1, '3 items added'],
  ['items_added', 1, 1, '1 item to review'],
  ['possible_return', 0, 2, 'Refund for 2 items'],
  ['already_imported', 0, 0, 'Already imported'],
])(
  'summarizes %s with %d added and %d in review as "%s"',
  (outcome, addedItemCount, reviewItemCount, summary) => {
    const entry = { outcome, addedItemCount, reviewItemCount };

    expect(describeOutcome(entry, formatters).summary).toBe(summary);
  },
);

test.each([
  ['REI', 'gmail.com', 'REI'],
  [null, 'rei.com', 'rei.com'],
  [null, null, 'Forwarded email'],
])('names the sender with merchant %s and domain %s "%s"', (merchant, senderDomain, senderName) => {
  expect(getSenderName({ source: 'forward', merchant, senderDomain })).toBe(senderName);
});
