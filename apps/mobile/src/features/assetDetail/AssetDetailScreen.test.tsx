import { buildAsset, buildAttachment } from '@inventory/core/test';
import { fireEvent, screen } from '@testing-library/react-native';
import { confirmSale, openInventoryItem, sellOpenItem } from '../../../test/assetInteractions';
import { signInHeadlessClient } from '../../../test/headlessClient';
import { fillField, pressButton, pressControl, pressTab } from '../../../test/interactions';
import { createTestDevice, renderSignedInApp } from '../../../test/renderApp';
import { writeServerRows } from '../../../test/testUser';

/** By default the asset is a one-year-old laptop that cost 1,000 and is worth 750. */
async function renderDetail(overrides = {}, otherAssets = []) {
  const asset = buildAsset(overrides);
  const device = await createTestDevice({ currentTime: '2027-01-08T12:00:00Z' });
  const { account } = await renderSignedInApp({ device, assets: [asset, ...otherAssets] });
  await openInventoryItem(asset.name);
  return { account, asset, device };
}

test('shows an estimated purchase date as approximate', async () => {
  await renderDetail({ purchaseDate: '2022-01-08', isPurchaseDateEstimated: true });

  expect(screen.getByText('About 5 years ago')).toBeOnTheScreen();
});

describe('photos', () => {
  test('offers no Share for a photo that is still on another device', async () => {
    const asset = buildAsset();
    const photo = buildAttachment({ parentId: asset.id, isUploaded: false });
    await renderSignedInApp({ assets: [asset], attachments: [photo] });
    await openInventoryItem(asset.name);

    await pressButton(/^Photo 1 of 1/);

    await screen.findByText('Photo');
    expect(screen.queryByText('Share')).not.toBeOnTheScreen();
  });

  test('offers Share for a photo that this phone has not uploaded', async () => {
    const { device } = await renderDetail();
    device.goOffline();
    device.queuePhoto();
    await pressButton(/^Add a photo/);
    await pressButton('Choose from library');

    await pressButton(/^Photo 1 of 1/);

    expect(await screen.findByText('Share')).toBeOnTheScreen();
  });

  test('closes the camera when its picker fails, so that the error is visible', async () => {
    const { device } = await renderDetail();
    device.services.imageLibrary.pickImages = () => Promise.reject(new Error('Picker failed'));
    await pressButton(/^Add a photo/);
    await pressButton('Take a photo');
    await screen.findByLabelText('Take photo');

    await pressButton('Choose from library');

    await screen.findByText('That file couldn’t be opened. Try again.');
    expect(screen.queryByLabelText('Take photo')).not.toBeOnTheScreen();
  });
});

describe('valuing', () => {
  test('caps the value at a recorded market price', async () => {
    await renderDetail();
    await pressButton(/^Worth today/);
    await pressButton('Record a market price');
    await fillField('Typical sold price', '600');

    await pressButton('Save');

    await screen.findByText('Recorded by you');
    await pressButton('Back');
    expect(await screen.findByLabelText(/^Worth today, \$600, Market cap/)).toBeOnTheScreen();
  });

  test('replaces the estimate with a manual value', async () => {
    await renderDetail();
    await pressButton(/^Worth today/);
    await pressButton(/^Set your own value/);
    await fillField('Your value', '1200');

    await pressButton('Save');

    await screen.findByText('Reset to the estimate');
    await pressButton('Back');
    expect(await screen.findByLabelText(/^Worth today, \$1,200, Set by you/)).toBeOnTheScreen();
  });

  test('resets a manual value to the estimate', async () => {
    await renderDetail({ manualValueMinor: 120_000 });
    await pressButton(/^Worth today/);

    await pressButton(/^Reset to the estimate/);

    await pressButton('Back');
    expect(await screen.findByLabelText(/^Worth today, \$750, Depreciation/)).toBeOnTheScreen();
  });
});

describe('selling', () => {
  test('compares the price with the amount paid and the estimate while it is typed', async () => {
    await renderDetail();
    await pressButton('Mark as sold');

    await fillField('Sale price', '800');

    expect(await screen.findByText('−$200.00')).toBeOnTheScreen();
    expect(screen.getByText('+$50')).toBeOnTheScreen();
  });

  test('leaves a total of 50 when the first of two items of 100 and 50 is sold', async () => {
    const bracelet = buildAsset({ name: 'Bracelet', category: 'jewelry', unitPriceMinor: 5_000 });
    await renderDetail({ name: 'Ring', category: 'jewelry', unitPriceMinor: 10_000 }, [bracelet]);

    await sellOpenItem('80');

    await pressButton('Back');
    await pressTab('Home');
    expect(await screen.findByLabelText('Total value, $50')).toBeOnTheScreen();
  });

  test('gains 150 when all of 3 bought at 100 are sold for 450', async () => {
    await renderDetail({ quantity: 3, unitPriceMinor: 10_000 });

    await sellOpenItem('450');

    expect(screen.getByLabelText('Gain or loss, +$150.00')).toBeOnTheScreen();
  });

  describe('1 of 3 bought at 100, for 150', () => {
    beforeEach(async () => {
      await renderDetail({ quantity: 3, unitPriceMinor: 10_000 });
      await pressButton('Mark as sold');
      await fillField('How many of the 3?', '1');
      await fillField('Sale price', '150');
      confirmSale();
      await screen.findByText('Sale added to History');
    });

    test('leaves 2 active', async () => {
      expect(await screen.findByText(/^2 × \$75 /)).toBeOnTheScreen();
    });

    test('adds a gain of 50 to History', async () => {
      await pressButton('Back');
      await pressTab('History');

      expect(await screen.findByLabelText('Gain or loss, +$50.00')).toBeOnTheScreen();
    });
  });

  test('shows the reason in the sheet when the sale is refused', async () => {
    const { account, asset, device } = await renderDetail();
    await pressButton('Mark as sold');
    await fillField('Sale price', '800');
    const removal = { status: 'removed', removalReason: 'lost', removalDate: '2027-01-07' };
    await writeServerRows(account, { assets: [{ ...asset, ...removal }] });
    device.enterForeground();
    await screen.findByText('Lost on');

    confirmSale();

    expect(await screen.findByText('This item is no longer in your inventory.')).toBeOnTheScreen();
  });

  test('makes a sold item active again with Undo sale', async () => {
    await renderDetail();
    await sellOpenItem('500');

    await pressButton('Undo sale');
    await pressButton('Put it back');

    expect(await screen.findByLabelText(/^Worth today, \$750/)).toBeOnTheScreen();
  });
});

describe('an item whose purchase date is tomorrow on this phone', () => {
  beforeEach(() => renderDetail({ purchaseDate: '2027-01-09' }));

  test('can be sold', async () => {
    await sellOpenItem('500');

    expect(await screen.findByText('Undo sale')).toBeOnTheScreen();
  });

  test('is removed on its purchase date', async () => {
    await pressButton(/^I no longer have it/);
    await pressControl('radio', 'Stolen');

    await pressButton('Move to History');

    expect(await screen.findByLabelText('Stolen on, Jan 9, 2027')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('returns to the inventory without the item', async () => {
    await renderDetail();
    await pressButton('Delete item');

    await pressButton('Delete');

    expect(await screen.findByText('No items yet')).toBeOnTheScreen();
  });

  test('offers to move the item to History instead', async () => {
    await renderDetail();
    await pressButton('Delete item');
    await screen.findByText('Delete “Laptop”?');
    const [sheetRow] = screen.getAllByRole('button', { name: /^I no longer have it/ });
    fireEvent.press(sheetRow);
    await pressControl('radio', 'Stolen');

    await pressButton('Move to History');

    expect(await screen.findByLabelText('Stolen on, Jan 8, 2027')).toBeOnTheScreen();
  });

  test('reports a deletion on another device', async () => {
    const { account, asset, device } = await renderDetail();
    const otherClient = await signInHeadlessClient(account);
    await otherClient.commitMutations({ type: 'deleteAssets', assetIds: [asset.id] });
    await otherClient.runSync();

    device.enterForeground();

    expect(await screen.findByText('This item was deleted')).toBeOnTheScreen();
  });
});
