import { buildInventoryEntries } from '../../../test/buildInventoryEntries';
import { EMPTY_FILTER, filterEntries, listRooms } from './inventoryFilter';

function listMatchingNames(entries, filter) {
  return filterEntries(entries, { ...EMPTY_FILTER, ...filter }).map(({ asset }) => asset.name);
}

describe('search', () => {
  test.each([
    ['etagere', 'Étagère'],
    ['ÉTAGÈRE', 'Etagere'],
    ['гвозди', 'Гвозди'],
    ['fussball', 'Fußball'],
    ['炊飯', '象印 炊飯器'],
    ['  chair oak ', 'Oak dining chair'],
    ['wh1000', 'WH-1000XM5'],
    ['levis', 'Levi’s 501'],
    ['c++ (', 'C++ (4th edition)'],
  ])('"%s" finds "%s"', (query, name) => {
    const entries = buildInventoryEntries({ name }, { name: 'Tent' });

    expect(listMatchingNames(entries, { query })).toEqual([name]);
  });

  test.each([
    { notes: 'Lent to\nZX81' },
    { brand: 'ZX81' },
    { modelNumber: 'ZX81' },
    { serialNumber: 'C02ZX81J' },
    { purchase: { merchant: 'ZX81 Store' } },
    { purchase: { transactionId: '#ZX-81' } },
  ])('searches %j', (overrides) => {
    const entries = buildInventoryEntries({ name: 'Laptop', ...overrides }, { name: 'Tent' });

    expect(listMatchingNames(entries, { query: 'zx81' })).toEqual(['Laptop']);
  });

  test('requires every term, each in any field', () => {
    const entries = buildInventoryEntries(
      { name: 'Desk lamp', purchase: { merchant: 'IKEA' } },
      { name: 'Floor lamp', purchase: { merchant: 'Muji' } },
    );

    expect(listMatchingNames(entries, { query: 'ikea lamp' })).toEqual(['Desk lamp']);
  });

  test('does not match "null" in an empty field', () => {
    expect(listMatchingNames(buildInventoryEntries({ notes: null }), { query: 'null' })).toEqual(
      [],
    );
  });
});

describe('options', () => {
  const entries = buildInventoryEntries(
    { name: 'Tent', category: 'sports', room: 'Garage', purchase: { source: 'gmail' } },
    { name: 'Drill', category: 'home', room: 'garage', purchase: { source: 'photo' } },
    { name: 'Atlas', category: 'books', room: null, purchase: { source: 'gmail' } },
  );

  test.each([
    [{ categories: ['sports', 'books'] }, ['Tent', 'Atlas']],
    [{ sources: ['photo'] }, ['Drill']],
    [{ rooms: ['Garage'] }, ['Tent', 'Drill']],
    [{ rooms: [null] }, ['Atlas']],
    [{ rooms: ['Garage'], sources: ['gmail'] }, ['Tent']],
  ])('%j matches %j', (filter, expectedNames) => {
    expect(listMatchingNames(entries, filter)).toEqual(expectedNames);
  });
});

describe('listRooms', () => {
  test('lists one spelling of each room alphabetically', () => {
    const rooms = ['study', 'Study', null, 'Étage'];
    const entries = buildInventoryEntries(...rooms.map((room) => ({ room })));

    expect(listRooms(entries, [])).toEqual(['Étage', 'Study']);
  });

  test('retains a selected room that has no assets', () => {
    expect(listRooms([], ['Attic'])).toEqual(['Attic']);
  });
});
