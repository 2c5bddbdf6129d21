import type Joi from 'joi';
import { ApiError } from './apiError';

/** Validates a request's body, query or parameters. Throws `invalid_request`, naming the field. */
export function parseInput<Value>(schema: Joi.AnySchema<Value>, input: unknown): Value {
  // An absent body is undefined, which every optional schema accepts.
  const result = schema.validate(input ?? null);
  if (result.error) {
    const field = result.error.details[0]?.path.join('.') || undefined;
    throw new ApiError('invalid_request', result.error.message, { field });
  }
  return result.value;
}
