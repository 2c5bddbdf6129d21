import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { IN_THREAD_PRICE_FILE_PARSER, writePriceFile } from '../../test/priceFile';
import { createLogger } from '../logging/logger';
import { createFilePriceLookup } from './filePriceLookup';
import { listPriceQueries } from './priceQueries';

let directory, filePath, logEntries, priceLookup;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'prices-'));
  filePath = join(directory, 'prices.csv');
  logEntries = [];
  const logger = createLogger('warn', { write: (line) => logEntries.push(JSON.parse(line)) });
  priceLookup = createFilePriceLookup(filePath, IN_THREAD_PRICE_FILE_PARSER, logger);
});

afterEach(() => rm(directory, { recursive: true }));

async function hasMatch(listedName, name, brand = null) {
  await writePriceFile(filePath, [`${listedName},USD,400,2027-01-08`]);
  const prices = await priceLookup.findPrices(listPriceQueries({ name, brand }));
  return prices.length > 0;
}

async function loadLaptopPrice(price) {
  await writePriceFile(filePath, [`Laptop,USD,${price},2027-01-08`]);
  return priceLookup.findPrices(['Laptop']);
}

test.each([
  ['iPhone 15', 'IPHONE™ 15'],
  ['iPhone 15 128GB', 'iPhone 15 (128 GB) - Black'],
  ['Sony WH-1000XM5', 'sony wh1000xm5'],
  ['Galaxy S24+', 'Galaxy S24 Plus'],
  ['POÄNG armchair', 'Poang Armchair'],
])('the row "%s" matches "%s"', async (listedName, name) => {
  expect(await hasMatch(listedName, name)).toBe(true);
});

test.each([
  ['iPhone 15', 'iPhone 15 case'],
  ['iPhone 15', 'iPhone 15 Pro'],
  ['iPhone 15 Pro', 'iPhone 15'],
  ['Galaxy S24', 'Galaxy S24+'],
  ['Kettle 15 l', 'Kettle 1.5 l'],
  ['GoPro HERO7', 'GoPro HERO7 Black'],
])('the row "%s" does not match "%s"', async (listedName, name) => {
  expect(await hasMatch(listedName, name)).toBe(false);
});

test('matches a row that starts with the brand of the asset', async () => {
  expect(await hasMatch('Apple iPhone 15', 'iPhone 15', 'Apple')).toBe(true);
});

test('reloads the file when it changes', async () => {
  await loadLaptopPrice('600');

  expect(await loadLaptopPrice('549.99')).toEqual([
    { query: 'Laptop', currency: 'USD', medianPriceMinor: 54_999, checkedAt: '2027-01-08' },
  ]);
});

test.each([
  ['deleted', () => rm(filePath)],
  ['emptied', () => writeFile(filePath, '')],
])('retains the previous prices when the file is %s', async (_description, damageFile) => {
  await loadLaptopPrice('600');

  await damageFile();

  expect(await priceLookup.findPrices(['Laptop'])).toMatchObject([{ medianPriceMinor: 60_000 }]);
});

test('logs a bad row once, with its line number', async () => {
  await loadLaptopPrice('ask');
  await priceLookup.findPrices(['Laptop']);

  expect(logEntries).toMatchObject([
    { lineNumber: 2, problem: 'Expected a price greater than 0: price=ask' },
  ]);
});

test('logs the columns that the header lacks', async () => {
  await writeFile(filePath, 'name,price');

  await priceLookup.findPrices(['Laptop']);

  expect(logEntries[0].error.message).toContain('missingColumns=currency,date');
});
