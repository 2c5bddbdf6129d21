import { filterSuggestions } from './filterSuggestions';

test('matches a suggestion regardless of case and accents', () => {
  expect(filterSuggestions(['Décathlon', 'IKEA'], 'deca')).toEqual(['Décathlon']);
});

test('omits the suggestion that the field already holds', () => {
  expect(filterSuggestions(['Bedroom', 'Bedroom 2'], 'Bedroom')).toEqual(['Bedroom 2']);
});
