import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, pressTab } from '../../../test/interactions';
import { renderSignedInApp } from '../../../test/renderApp';

const THINGS_CSV = `Name,Price,Date
  Standing desk,420.00,2022-02-14
  Whole bean coffee,18.00,2022-02-14`;

let device;

async function openImportScreen() {
  await pressButton('Add');
  await pressButton(/^Import a file/);
}

async function chooseFile(content, overrides = {}) {
  device.queueDocument({ name: 'items.csv', mimeType: 'text/csv', content, ...overrides });
  await pressButton('Choose a file');
}

beforeEach(async () => {
  ({ device } = await renderSignedInApp());
  await openImportScreen();
});

test('adds the items of a file to the inventory', async () => {
  await chooseFile(THINGS_CSV);

  await pressButton('Import 1 item');
  await pressButton('See your inventory');

  expect(await screen.findByRole('button', { name: /^Standing desk, Feb 14, 2022/ })).toBeVisible();
});

test('undoes an import after leaving its screen', async () => {
  await chooseFile(THINGS_CSV);
  await pressButton('Import 1 item');
  await pressButton('See your inventory');
  await openImportScreen();

  await pressButton(/^items.csv, 1 item/);
  await pressButton('Delete items');
  await screen.findByText('Import undone');
  await pressButton('Back');

  expect(await screen.findByText('No items yet')).toBeVisible();
});

test('includes a row that was skipped as food', async () => {
  await chooseFile(THINGS_CSV);
  await pressButton('Food or digital, 1');

  await pressControl('checkbox', /^Whole bean coffee/);
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Import 2 items' })).toBeVisible();
});

test('skips items under the minimum price', async () => {
  await chooseFile(THINGS_CSV);

  await pressButton(/^Skip items under/);
  await fillField('Price per item', '500');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Under your minimum, 1' })).toBeVisible();
});

test('reads an ambiguous date as the user answers', async () => {
  await chooseFile('Name,Price,Date\nSofa,899.00,03/04/2022');

  await pressButton('Mar 4, 2022, Month first');
  await pressButton('Import 1 item');
  await pressButton('See your inventory');

  expect(await screen.findByRole('button', { name: /^Sofa, Mar 4, 2022/ })).toBeVisible();
});

test('lets the user assign an unrecognized column', async () => {
  await chooseFile('Nazwa,Cena\nBiurko,120');

  await pressButton('Name, None');
  await pressControl('radio', /^Nazwa/);
  await pressButton('Show preview');

  expect(await screen.findByRole('button', { name: 'To review, 1' })).toBeVisible();
});

test('lists a bad row with its line number and reason', async () => {
  await chooseFile(`${THINGS_CSV}\nLamp,ask Sam,2022-02-14`);

  await pressButton('Can’t be read, 1');

  expect(await screen.findByText('Line 4 · Lamp')).toBeVisible();
  expect(screen.getByText('“ask Sam” isn’t a price.')).toBeVisible();
});

test('names the limit when a file is too large', async () => {
  await chooseFile(THINGS_CSV, { sizeBytes: 26 * 1024 * 1024 });

  expect(await screen.findByText(/larger than 25 MB/)).toBeVisible();
});

test('says that importing needs a connection', async () => {
  device.goOffline();

  expect(await screen.findByRole('button', { name: 'Needs connection' })).toBeDisabled();
});

test('signing out deletes the copy of a picked file', async () => {
  await chooseFile(THINGS_CSV);
  await pressButton('Import 1 item');
  await pressButton('See your inventory');
  await pressTab('Settings');

  await pressButton('Sign out');
  await pressButton('Sign out now');

  await screen.findByLabelText('Email');
  expect(device.listTemporaryUris()).toEqual([]);
});
