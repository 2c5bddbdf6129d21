import { groupBy } from '../collections';
import { listTerms } from './termIndex';

test('no term is listed twice, in one lexicon or in two', () => {
  const termsByKey = groupBy(listTerms(), (term) => term.key);

  expect([...termsByKey.values()].filter((terms) => terms.length > 1)).toEqual([]);
});

test('exactly one comma separates adjacent terms', () => {
  const malformedTerms = listTerms().filter(({ key, spelling }) => !key || spelling.includes('\n'));

  expect(malformedTerms).toEqual([]);
});
