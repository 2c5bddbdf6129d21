import { parseSentDate } from './sentDate';

test("uses the sender's offset", () => {
  expect(parseSentDate('Tue, 12 May 2026 23:30:00 -0700', 'Asia/Tokyo')).toBe('2026-05-12');
});

test("reads a header in UTC in the user's time zone", () => {
  expect(parseSentDate('Wed, 13 May 2026 02:30:00 +0000 (UTC)', 'America/Chicago')).toBe(
    '2026-05-12',
  );
});

test('ignores a wrong weekday', () => {
  expect(parseSentDate('Fri, 12 May 2026 12:00:00 +0200', 'UTC')).toBe('2026-05-12');
});

test.each(['', 'yesterday', '31 Feb 2026 12:00:00 +0000'])('returns null for "%s"', (header) => {
  expect(parseSentDate(header, 'UTC')).toBeNull();
});
