import Joi from 'joi';
import pg from 'pg';
import { createLogger } from './logger';

function logError(error) {
  const lines = [];
  createLogger('info', { write: (line) => lines.push(line) }).error({ error }, 'Failed');
  return lines.join('');
}

function createDatabaseError() {
  const error = new pg.DatabaseError('invalid input syntax for type date: "MARKER"', 0, 'error');
  return Object.assign(error, { code: '22007', detail: 'Failing row contains (MARKER)' });
}

test.each([
  ['a PostgreSQL error', createDatabaseError()],
  ['a joi error', Joi.string().pattern(/\d/).validate('MARKER').error],
  ['a JSON syntax error', new SyntaxError('"MARKER" is not valid JSON')],
  ['a message that imitates a stack frame', new SyntaxError('\n    at MARKER')],
  ['a property of an error', Object.assign(new Error('Failed'), { token: 'MARKER' })],
  ['the cause of an error', new Error('Failed', { cause: createDatabaseError() })],
  ['a thrown string', 'MARKER'],
])('omits the input that %s holds', (_description, error) => {
  expect(logError(error)).not.toContain('MARKER');
});

test('logs the SQLSTATE of a PostgreSQL error', () => {
  expect(JSON.parse(logError(createDatabaseError())).error).toMatchObject({
    type: 'DatabaseError',
    code: '22007',
  });
});

test('logs the message and stack of any other error', () => {
  expect(JSON.parse(logError(new RangeError('pageSize=0'))).error).toEqual({
    type: 'RangeError',
    message: 'pageSize=0',
    stack: expect.stringContaining('logger.test.ts'),
  });
});
