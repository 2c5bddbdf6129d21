import { limitToRequestSize } from './requestSize';

test('counts UTF-8 bytes and not characters', () => {
  const item = 'あ'.repeat(300_000); // 900,000 bytes, so two fit in 2 MiB

  expect(limitToRequestSize([item, item, item])).toHaveLength(2);
});

test('returns the first item even when it exceeds the limit', () => {
  expect(limitToRequestSize(['a'.repeat(3_000_000), 'b'])).toHaveLength(1);
});
