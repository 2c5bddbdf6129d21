import type { CategoryLexicon } from './categoryLexicon';

export const BOOKS_LEXICON: CategoryLexicon = {
  products: `book, novel, paperback, hardcover, isbn`,
  brands: `HarperCollins`,
};
