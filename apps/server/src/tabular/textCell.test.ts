import { escapeTextCell, unescapeTextCell } from './textCell';

test.each(['=SUM(A1)', '+1 case', '-5 lens', '@home'])('puts an apostrophe before %s', (text) => {
  expect(escapeTextCell(text)).toBe(`'${text}`);
});

test.each(['00123', '123456789012345678', '12E345', '10-12', 'MAR-1'])(
  'writes %s as a string formula',
  (text) => {
    expect(escapeTextCell(text)).toBe(`="${text}"`);
  },
);

test.each(['Desk', '112-5550000-1000001', "'70s lamp", 'May'])('does not change %s', (text) => {
  expect(escapeTextCell(text)).toBe(text);
});

test.each(['=SUM(A1)', "'=A1", "''-1", '="007"', '007', "'70s lamp", "'"])(
  'restores %s after escaping it',
  (text) => {
    expect(unescapeTextCell(escapeTextCell(text))).toBe(text);
  },
);
