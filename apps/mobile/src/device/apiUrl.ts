import Joi from 'joi';

const apiUrlSchema = Joi.string()
  .trim()
  .uri({ scheme: ['http', 'https'] })
  .replace(/\/+$/, '')
  .required();

/** Returns the server's address without a trailing slash. Throws unless `value` is an HTTP URL. */
export function parseApiUrl(value: unknown): string {
  const result = apiUrlSchema.validate(value);
  if (result.error) {
    throw new Error(
      `Expected EXPO_PUBLIC_API_URL to be an http or https URL, such as http://192.168.1.20:3000: value=${String(value)}`,
    );
  }
  return result.value;
}
