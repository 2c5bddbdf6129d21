const HTTP_URL_PATTERN = /^https?:\/\/[^\s/]\S*$/;

/** Returns the server's address without a trailing slash. Throws unless `value` is an HTTP URL. */
export function parseApiUrl(value: unknown): string {
  const url = String(value).trim();
  if (!HTTP_URL_PATTERN.test(url)) {
    throw new Error(
      `Expected EXPO_PUBLIC_API_URL to be an http or https URL, such as http://192.168.1.20:3000: value=${url}`,
    );
  }
  return url.replace(/\/+$/, '');
}
