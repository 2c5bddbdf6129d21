import { parseApiUrl } from './apiUrl';

test.each(['https://inventory.example.com/api', 'http://192.168.1.20:3000'])(
  'accepts %s',
  (value) => {
    expect(parseApiUrl(value)).toBe(value);
  },
);

test('removes a trailing slash and surrounding whitespace', () => {
  expect(parseApiUrl(' https://inventory.example.com/ ')).toBe('https://inventory.example.com');
});

test.each([undefined, '', '192.168.1.20:3000', 'ftp://example.com'])(
  'names the variable when rejecting %p',
  (value) => {
    expect(() => parseApiUrl(value)).toThrow('Expected EXPO_PUBLIC_API_URL');
  },
);
