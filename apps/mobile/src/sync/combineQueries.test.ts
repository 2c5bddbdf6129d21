import { combineQueries } from './combineQueries';

function buildQuery(status, data = undefined) {
  return { status, data, refetch: jest.fn() };
}

test('returns the data of every query under its key', () => {
  const query = combineQueries({
    first: buildQuery('success', 1),
    second: buildQuery('success', 2),
  });

  expect(query).toMatchObject({ status: 'success', data: { first: 1, second: 2 } });
});

test('is pending while one query is pending', () => {
  const query = combineQueries({ first: buildQuery('success', 1), second: buildQuery('pending') });

  expect(query.status).toBe('pending');
});

test('reports an error without waiting for a pending query', () => {
  const query = combineQueries({ first: buildQuery('pending'), second: buildQuery('error') });

  expect(query.status).toBe('error');
});

test('refetches only the queries that failed', () => {
  const queries = { loaded: buildQuery('success', 1), failed: buildQuery('error') };

  combineQueries(queries).refetch();

  expect(queries.failed.refetch).toHaveBeenCalledTimes(1);
  expect(queries.loaded.refetch).not.toHaveBeenCalled();
});
