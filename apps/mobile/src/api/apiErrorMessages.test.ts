import { ApiError } from './apiError';
import { getApiErrorMessage } from './apiErrorMessages';

test('rounds the delay of a limit error up to whole minutes', () => {
  const error = new ApiError({ code: 'too_many_attempts', message: '', retryAfterSeconds: 61 });

  expect(getApiErrorMessage(error)).toBe('Too many attempts. Try again in 2 minutes.');
});

test('does not show the message of an unexpected error', () => {
  expect(getApiErrorMessage(new Error('SQLITE_FULL'))).toBe('Something went wrong. Try again.');
});
