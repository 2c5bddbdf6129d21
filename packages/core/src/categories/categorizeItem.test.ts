import { categorizeItem, suggestCategory } from './categorizeItem';

function getCategory(name: string, merchant?: string) {
  return categorizeItem({ name, merchant }).category;
}

describe('categorizeItem', () => {
  test.each([
    ['Wireless headphones', 'electronics'],
    ['Cordless drill', 'home'],
    ['Spark plug', 'vehicle'],
    ['Wool cardigan', 'clothing'],
    ['Stapler', 'office'],
    ['Kettlebell 16 kg', 'sports'],
    ['Jigsaw puzzle', 'toys'],
    ['Vegetarian cookbook', 'books'],
    ['Retractable leash', 'pets'],
    ['Lipstick', 'beauty'],
    ['Pearl necklace', 'jewelry'],
    ['Harmonica', 'other'],
  ])('matches the product noun in "%s" to %s', (name, category) => {
    expect(categorizeItem({ name })).toEqual({ category, isMatched: true });
  });

  test.each(['Zorblax 3000', '', '???', 'Гвозди'])('reports no match for "%s"', (name) => {
    expect(categorizeItem({ name })).toEqual({ category: 'other', isMatched: false });
  });

  test('ignores case and accents', () => {
    expect(getCategory('ÉTAGÈRE')).toBe('home');
  });

  test.each([
    ['Lamps', 'home'],
    ['Watches', 'jewelry'],
    ['Dictionaries', 'books'],
  ])('matches the plural "%s"', (name, expectedCategory) => {
    expect(getCategory(name)).toBe(expectedCategory);
  });

  test('prefers a phrase to the words in it', () => {
    expect(getCategory('Ring light')).toBe('electronics');
  });

  test('uses the brand when the name has no product noun', () => {
    expect(getCategory('Sony WH-1000XM5')).toBe('electronics');
  });
});

describe('the head noun', () => {
  test('is the last product noun in English', () => {
    expect(getCategory('Laptop backpack')).toBe('clothing');
  });

  test('is the first product noun in Spanish', () => {
    expect(getCategory('Mochila de ordenador')).toBe('clothing');
  });

  test('is the suffix of a German compound', () => {
    expect(getCategory('Computertisch')).toBe('home');
  });

  test('precedes "with"', () => {
    expect(getCategory('Nightstand with charger')).toBe('home');
  });

  test('is not a generic noun', () => {
    expect(getCategory('Stand for iPhone')).toBe('electronics');
  });

  test('outweighs the brand', () => {
    expect(getCategory('Samsung dishwasher')).toBe('home');
  });

  test('does not outweigh a specialist brand', () => {
    expect(getCategory('Playmobil dishwasher')).toBe('toys');
  });

  test.each(['Dog bed', 'Bed for large dogs', 'Hundebett', 'Cama para perros'])(
    'takes the category of the qualifier in "%s"',
    (name) => {
      expect(getCategory(name)).toBe('pets');
    },
  );

  test('stays clothing next to a sport', () => {
    expect(getCategory('Golf shirt')).toBe('clothing');
  });

  test('is a vehicle part when it is for a make', () => {
    expect(getCategory('Thermostat for BMW')).toBe('vehicle');
  });
});

describe('the form of a name', () => {
  test.each([
    ['9780000000002', 'books'],
    ['Copper Kettle (Paperback)', 'books'],
    ['Copper Kettle: A Novel', 'books'],
    ['Copper Kettle (Tinsmiths, #2)', 'books'],
    ['The Kettle in the Attic', 'books'],
    ['Zorblax - Oatmeal / M', 'clothing'],
    ['Copper Ring (PS5)', 'electronics'],
    ['Ford Mustang 1:24', 'toys'],
    ['CD player - Bluetooth - In-Dash', 'vehicle'],
    ['Zorblax 225/65R17', 'vehicle'],
  ])('identifies "%s" as %s', (name, expectedCategory) => {
    expect(getCategory(name)).toBe(expectedCategory);
  });

  test('does not make a book of a product that is named like one', () => {
    expect(getCategory('The Perfect Summer Dress')).toBe('clothing');
  });
});

describe('the merchant', () => {
  test('decides when the name has no evidence', () => {
    expect(getCategory('Zorblax 3000', 'Chewy.com')).toBe('pets');
  });

  test('can name what it sells', () => {
    expect(getCategory('Zorblax 3000', "Joe's Bike Shop")).toBe('sports');
  });

  test('does not outweigh a product noun', () => {
    expect(getCategory('Toaster', 'Best Buy')).toBe('home');
  });
});

describe('suggestCategory', () => {
  test('reuses a correction for a name that differs in case and spacing', () => {
    const result = suggestCategory({ name: ' Desk  LAMP' }, new Map([['desk lamp', 'office']]));

    expect(result).toEqual({ category: 'office', isMatched: true });
  });

  test('ignores a correction for another name', () => {
    const result = suggestCategory({ name: 'Floor lamp' }, new Map([['desk lamp', 'office']]));

    expect(result).toEqual({ category: 'home', isMatched: true });
  });
});
