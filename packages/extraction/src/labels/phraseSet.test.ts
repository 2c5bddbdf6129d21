import { createKey, createPhraseSet } from './phraseSet';

test('ignores case, accents and punctuation', () => {
  expect(createPhraseSet('qté').matchesWhole(createKey('QTE :'))).toBe(true);
});

test('matches only whole words', () => {
  expect(createPhraseSet('tax').matchesPart('toy taxi')).toBe(false);
});

test('matches the rest of a word with a wildcard', () => {
  expect(createPhraseSet('*versand').matchesWhole('expressversand')).toBe(true);
});

test('removes the longest phrase first', () => {
  expect(createPhraseSet('unit, unit price').removePhrases('unit price')).toBe('');
});

test('keeps the words around a removed phrase apart', () => {
  expect(createPhraseSet('tip').removePhrases('felt tip pens')).toBe('felt pens');
});

test('a wildcard between two words matches one word', () => {
  expect(createPhraseSet('your * order').matchesWhole('your larch order')).toBe(true);
});
