import { buildAsset } from '@inventory/core/test';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillNewItem,
  openInventoryItem,
  selectCalendarDate,
} from '../../../test/assetInteractions';
import { fillField, pressButton, pressControl } from '../../../test/interactions';
import { createTestDevice, renderSignedInApp } from '../../../test/renderApp';
import { waitForServerAssets } from '../../../test/serverAssets';
import { writeServerRows } from '../../../test/testUser';

async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Proof of purchase');
}

describe('adding an item', () => {
  test.each([
    { locale: 'de-DE', currency: 'EUR', price: '16,55', minor: 1655, text: '16,55 € EUR' },
    { locale: 'en-US', currency: 'JPY', price: '1500', minor: 1500, text: '¥1,500 JPY' },
    { locale: 'en-US', currency: 'KWD', price: '1.250', minor: 1250, text: 'KWD 1.250' },
  ])('saves and shows $price $currency in $locale', async ({ price, minor, text, ...settings }) => {
    const { account } = await renderSignedInApp({ device: await createTestDevice(settings) });
    await fillNewItem({ name: 'Lamp', price });

    await saveForm();

    expect(screen.getByText(text)).toBeOnTheScreen();
    await waitForServerAssets(account, { Lamp: { unitPriceMinor: minor } });
  });

  test('asks for the purchase date instead of assuming one', async () => {
    await renderSignedInApp();
    await pressButton(/^Add manually/);

    await pressButton('Save');

    expect(await screen.findByText('Pick a date or a rough age.')).toBeOnTheScreen();
  });

  test('expands a collapsed section to show an invalid amount as it was typed', async () => {
    await renderSignedInApp();
    await fillNewItem();
    await pressButton(/^For insurance/);
    await fillField('Replacement cost', '12..5');
    await pressButton(/^For insurance/);

    await pressButton('Save');

    expect(await screen.findByText('Enter an amount like 25.00.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Replacement cost')).toHaveDisplayValue('12..5');
  });

  test('stops suggesting a category once the user has selected one', async () => {
    const { account } = await renderSignedInApp();
    await fillNewItem({ name: 'Laptop' });
    await pressButton('Category, Electronics');
    await pressControl('radio', 'Office');

    await fillField('Name', 'Sofa');
    await saveForm();

    await waitForServerAssets(account, { Sofa: { category: 'office' } });
  });

  test('creates one item when Save is tapped twice', async () => {
    await renderSignedInApp();
    await fillNewItem();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await pressButton('Back');
    expect(await screen.findByLabelText('Items, 1')).toBeOnTheScreen();
  });

  test('asks before closing a changed form', async () => {
    await renderSignedInApp();
    await fillNewItem();

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('editing an item', () => {
  test.each([
    { offset: 'UTC-10', timeZone: 'Pacific/Honolulu' },
    { offset: 'UTC+14', timeZone: 'Pacific/Kiritimati' },
  ])('retains a date picked at $offset through three more saves', async ({ timeZone }) => {
    const { account } = await renderSignedInApp({
      device: await createTestDevice({ timeZone }),
      assets: [buildAsset({ name: 'Lamp', purchaseDate: '2025-03-02' })],
    });
    await openInventoryItem('Lamp');
    await pressButton('Edit');
    await pressButton(/^Purchase date/);
    await selectCalendarDate('2025-03-14');
    await saveForm();

    for (const name of ['Lamp 1', 'Lamp 2', 'Lamp 3']) {
      await pressButton('Edit');
      await fillField('Name', name);
      await saveForm();
    }

    expect(screen.getByText('Mar 14, 2025')).toBeOnTheScreen();
    await waitForServerAssets(account, { 'Lamp 3': { purchaseDate: '2025-03-14' } });
  });

  test('saves at UTC-10 an item whose purchase date at UTC+14 is a day ahead', async () => {
    const currentTime = '2026-03-14T05:00:00Z';
    await renderSignedInApp({
      device: await createTestDevice({ timeZone: 'Pacific/Honolulu', currentTime }),
      assets: [buildAsset({ name: 'Lamp', purchaseDate: '2026-03-14' })],
    });
    await openInventoryItem('Lamp');
    await pressButton('Edit');
    await fillField('Name', 'Desk lamp');

    await saveForm();

    expect(await screen.findByRole('heading', { name: 'Desk lamp' })).toBeOnTheScreen();
  });

  test('retains a remote change to another field that arrives while the form is open', async () => {
    const asset = buildAsset({ name: 'Lamp', room: 'Study' });
    const { account, device } = await renderSignedInApp({ assets: [asset] });
    await openInventoryItem('Lamp');
    await pressButton('Edit');
    await fillField('Name', 'Desk lamp');
    await writeServerRows(account, { assets: [{ ...asset, room: 'Attic' }] });
    device.enterForeground();
    await screen.findByText('Attic', { includeHiddenElements: true });

    await saveForm();

    await waitForServerAssets(account, { 'Desk lamp': { room: 'Attic' } });
  });
});
