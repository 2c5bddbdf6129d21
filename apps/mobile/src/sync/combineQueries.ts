/** The fields of a TanStack Query result that a screen branches on. */
export type QueryResult<Data> = { refetch: () => unknown } & (
  | { status: 'pending'; data: undefined }
  | { status: 'error'; data: Data | undefined }
  | { status: 'success'; data: Data }
);

/**
 * Returns `error` if any of `queries` failed, `pending` if any is loading, and otherwise their data
 * under the same keys. Each call returns a new `data` object, whose values retain their identity.
 */
export function combineQueries<DataByKey extends Record<string, unknown>>(queries: {
  [Key in keyof DataByKey]: QueryResult<DataByKey[Key]>;
}): QueryResult<DataByKey> {
  const entries = Object.entries<QueryResult<unknown>>(queries);
  const failedEntries = entries.filter(([, query]) => query.status === 'error');
  const refetch = (): void => failedEntries.forEach(([, query]) => query.refetch());

  if (failedEntries.length > 0) {
    return { status: 'error', data: undefined, refetch };
  }
  if (entries.some(([, query]) => query.status === 'pending')) {
    return { status: 'pending', data: undefined, refetch };
  }
  const data = Object.fromEntries(entries.map(([key, query]) => [key, query.data])) as DataByKey;
  return { status: 'success', data, refetch };
}
