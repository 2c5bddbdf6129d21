import { rankEntries, selectSuggestedCategory } from './suggestions';

const EMPTY_FORM = { name: '', category: 'other' };
const EXTRACTED_BOOK = { name: 'The Sofa', category: 'books' };

function suggestCategoryForName(name, initialValues, categoryByNameKey = new Map()) {
  return selectSuggestedCategory({ name, merchant: '' }, initialValues, categoryByNameKey);
}

describe('rankEntries', () => {
  test('lists the most frequent entry first', () => {
    expect(rankEntries(['REI', null, 'IKEA', 'IKEA'])).toEqual(['IKEA', 'REI']);
  });

  test('lists only the most frequent spelling of an entry', () => {
    expect(rankEntries(['ikea', 'IKEA', 'IKEA'])).toEqual(['IKEA']);
  });
});

describe('selectSuggestedCategory', () => {
  test('prefers the category that the user selected earlier for the name', () => {
    expect(suggestCategoryForName('Laptop', EMPTY_FORM, new Map([['laptop', 'office']]))).toBe(
      'office',
    );
  });

  test('retains an extracted category while the name is unchanged', () => {
    expect(suggestCategoryForName('The Sofa', EXTRACTED_BOOK)).toBe('books');
  });

  test('replaces an extracted category when the new name matches another', () => {
    expect(suggestCategoryForName('Laptop', EXTRACTED_BOOK)).toBe('electronics');
  });

  test('retains an extracted category when the new name matches none', () => {
    expect(suggestCategoryForName('Middlemarch', EXTRACTED_BOOK)).toBe('books');
  });
});
