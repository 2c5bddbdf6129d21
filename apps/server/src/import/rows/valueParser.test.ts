import { convertFile } from '../../../test/convertFile';

describe('dates', () => {
  test.each(['Pacific/Kiritimati', 'Europe/Berlin', 'UTC', 'America/Los_Angeles', 'Etc/GMT+12'])(
    'reads 2022-02-14 as 14 February in %s',
    async (timeZone) => {
      const { items } = await convertFile('Name,Date\nDesk,2022-02-14', { timeZone });

      expect(items[0].orderDate).toBe('2022-02-14');
    },
  );

  test('reads midnight UTC as a calendar date', async () => {
    const { items } = await convertFile('Name,Date\nDesk,2022-02-14T00:00:00Z', {
      timeZone: 'America/Los_Angeles',
    });

    expect(items[0].orderDate).toBe('2022-02-14');
  });

  test('reports both readings of an ambiguous date', async () => {
    const { ambiguities } = await convertFile('Name,Date\nDesk,03/04/2022');

    expect(ambiguities.dateOrder).toEqual({
      cell: '03/04/2022',
      readings: { day_first: '2022-04-03', month_first: '2022-03-04' },
    });
  });

  test('applies the selected date order', async () => {
    const { items } = await convertFile('Name,Date\nDesk,03/04/2022', { dateOrder: 'month_first' });

    expect(items[0].orderDate).toBe('2022-03-04');
  });

  test('takes the date order from another row', async () => {
    const { items } = await convertFile('Name,Date\nDesk,03/04/2022\nLamp,03/28/2022');

    expect(items[0].orderDate).toBe('2022-03-04');
  });
});

describe('amounts', () => {
  test.each([
    ['30 eur', 3_000, 'EUR'],
    ['chf30', 3_000, 'CHF'],
    ['~$80', 8_000, 'USD'],
    ['ca. 40', 4_000, 'GBP'],
    ['CA$40', 4_000, 'CAD'],
    ['40 dollars', 4_000, 'USD'],
    ['About 1,200 yen', 1_200, 'JPY'],
    ['25,-', 2_500, 'GBP'],
    ['25,- EURO', 2_500, 'EUR'],
  ])('reads "%s" as %i minor units of %s', async (cell, unitPriceMinor, currency) => {
    const { items } = await convertFile(`Name;Price\nDesk;${cell}`, { homeCurrency: 'GBP' });

    expect(items).toMatchObject([{ unitPriceMinor, currency }]);
  });

  test('reads "25,-" in a column with decimal points', async () => {
    const { items } = await convertFile('Name;Price\nDesk;25,-\nLamp;19.90\nRug;80.50');

    expect(items.map(({ unitPriceMinor }) => unitPriceMinor)).toEqual([2_500, 1_990, 8_050]);
  });

  test.each(['30 all', '40 Canadian dollars', '~30-40'])('does not guess at "%s"', async (cell) => {
    const { items } = await convertFile(`Name;Price\nDesk;${cell}\nLamp;20`);

    expect(items).toMatchObject([{ unitPriceMinor: 2_000 }]);
  });

  test('reports both readings of 1.234', async () => {
    const { ambiguities } = await convertFile('Name,Price\nDesk,1.234');

    expect(ambiguities.decimalMark).toEqual({ cell: '1.234', readings: { '.': 1.234, ',': 1234 } });
  });

  test('applies the selected decimal mark', async () => {
    const { items } = await convertFile('Name,Price\nDesk,1.234', { decimalMark: ',' });

    expect(items[0].unitPriceMinor).toBe(123_400);
  });

  test('takes the decimal mark from another row', async () => {
    const { items } = await convertFile('Name;Price\nDesk;1.234\nLamp;19,90');

    expect(items[0].unitPriceMinor).toBe(123_400);
  });
});

describe('currencies', () => {
  test.each([
    ['a column', 'Name,Price,Currency\nDesk,12,eur'],
    ['a column with a period', 'Name,Price,Currency\nDesk,12,EUR.'],
    ['a symbol', 'Name,Price\nDesk,€12'],
    ['the header', 'Name,Price (EUR)\nDesk,12'],
    ['another row', 'Name,Price\nDesk,12\nLamp,5 €'],
  ])('takes the currency from %s', async (_source, csv) => {
    expect((await convertFile(csv)).items[0].currency).toBe('EUR');
  });

  test('reads "$" as the currency that the header names', async () => {
    expect((await convertFile('Name,Price (CAD)\nDesk,$12')).items[0].currency).toBe('CAD');
  });

  test('reports the home currency as assumed when the file has none', async () => {
    const { ambiguities } = await convertFile('Name,Price\nDesk,12', { homeCurrency: 'GBP' });

    expect(ambiguities.currency).toBe('GBP');
  });

  test.each([
    ['CAD', 'CAD'],
    ['EUR', 'USD'],
  ])('with the home currency %s, reads "$" as %s', async (homeCurrency, expectedCurrency) => {
    const { items } = await convertFile('Name,Price\nDesk,$12', { homeCurrency });

    expect(items[0].currency).toBe(expectedCurrency);
  });

  test('applies the selected currency only to rows without one', async () => {
    const { items } = await convertFile('Name,Price,Currency\nDesk,12,\nLamp,5,EUR', {
      currency: 'CHF',
    });

    expect(items.map(({ currency }) => currency)).toEqual(['CHF', 'EUR']);
  });
});
