import { createCategoryCorrection } from '@inventory/core';
import { buildAsset, buildAttachment, buildPurchase } from '@inventory/core/test';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openInventoryItem } from '../../../test/assetInteractions';
import {
  HARDWARE_RECEIPT_LINES,
  photographItem,
  photographReceipt,
  waitForUpload,
} from '../../../test/captureInteractions';
import { fillField, pressButton, pressControl } from '../../../test/interactions';
import { createTestDevice, renderSignedInApp } from '../../../test/renderApp';

const HEADPHONES_PHOTO = {
  labels: [{ text: 'headphones', confidence: 0.9 }],
  textLines: ['SONY', 'WH-1000XM5', '$349.99'],
};

/** The shared test server has no price file, so the device adds the match to its response. */
async function createDeviceWithPriceMatch(suggestedPrice) {
  const device = await createTestDevice();
  const { fetch } = device.services;
  device.services.fetch = async (url, options) => {
    const response = await fetch(url, options);
    if (!url.endsWith('/extractions/image')) {
      return response;
    }
    const body = { ...(await response.json()), suggestedPrice };
    return { ok: true, text: async () => JSON.stringify(body) };
  };
  return device;
}

async function saveItem() {
  await pressButton('About 1 year ago');
  await pressButton('Save');
  await screen.findByText(/^1 item added/);
}

describe('the camera', () => {
  test('starts once the user allows it', async () => {
    const { device } = await renderSignedInApp();
    device.setCameraPermission('undetermined', { promptResult: 'granted' });
    await pressButton(/^Add by photo/);

    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  test('uses the flash when it is turned on', async () => {
    const { device } = await renderSignedInApp();
    device.queuePhoto();
    await pressButton(/^Add by photo/);
    await pressButton('Turn flash on');

    await pressButton('Take photo');

    await screen.findByLabelText('Name');
    expect(device.getLastCaptureOptions()).toEqual({ isFlashOn: true });
  });

  test('is replaced by the library when it is denied', async () => {
    const { device } = await renderSignedInApp();
    device.setCameraPermission('denied');
    device.queuePhoto(HEADPHONES_PHOTO);
    await pressButton(/^Add by photo/);

    await pressButton('Choose from library');

    expect(await screen.findByLabelText('Price each')).toHaveDisplayValue('349.99');
  });
});

describe('Item mode', () => {
  test('fills in the name, brand, model, category and price', async () => {
    const { device } = await renderSignedInApp();

    await photographItem(device, HEADPHONES_PHOTO);

    await pressButton(/^For insurance/);
    expect(await screen.findByLabelText('Brand')).toHaveDisplayValue('Sony');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(/^Sony WH-1000XM5 headphones$/i);
    expect(screen.getByLabelText(/^Model/)).toHaveDisplayValue('WH-1000XM5');
    expect(screen.getByRole('button', { name: 'Category, Electronics' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Price each')).toHaveDisplayValue('349.99');
  });

  test('fills in a market price only when the user accepts it', async () => {
    const device = await createDeviceWithPriceMatch({ amountMinor: 22_900, currency: 'USD' });
    await renderSignedInApp({ device });
    await photographItem(device, { labels: HEADPHONES_PHOTO.labels });
    expect(await screen.findByLabelText('Price each')).toHaveDisplayValue('');

    await pressButton('Use it');

    expect(await screen.findByLabelText('Price each')).toHaveDisplayValue('229.00');
  });

  test('retains the room for the next photo', async () => {
    const { device } = await renderSignedInApp();
    await photographItem(device, HEADPHONES_PHOTO);
    await fillField('Room', 'Study');
    await saveItem();
    device.queuePhoto();

    await pressButton('Take photo');

    expect(await screen.findByLabelText('Room')).toHaveDisplayValue('Study');
  });

  test('opens the empty form with the photo attached when the photo is blank', async () => {
    const { device } = await renderSignedInApp();

    await photographItem(device);

    expect(await screen.findByRole('button', { name: 'Photos, 1' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  test('saves an item offline and uploads its photo after reconnecting', async () => {
    const { account, device } = await renderSignedInApp();
    device.goOffline();
    await photographItem(device);
    await screen.findByText(/^Needs connection to read this photo/);
    await fillField('Name', 'Kettle');
    await fillField('Price each', '40');
    await saveItem();

    device.goOnline();

    const otherClient = await waitForUpload(account);
    expect(await otherClient.listRows('assets')).toMatchObject([{ name: 'Kettle' }]);
  });
});

describe('Receipt mode', () => {
  test('leaves food unchecked', async () => {
    const { device } = await renderSignedInApp();

    await photographReceipt(device, [
      'CORNER STORE',
      'BANANAS 2.10',
      'FRYING PAN 24.00',
      'TOTAL 26.10',
    ]);

    expect(await screen.findByRole('checkbox', { name: 'Bananas' })).not.toBeChecked();
  });

  test('saves only the checked rows, as the user edited them', async () => {
    const { account, device } = await renderSignedInApp();
    await photographReceipt(device, HARDWARE_RECEIPT_LINES);
    await pressControl('checkbox', /work light/i);
    await pressControl('checkbox', /step ladder/i);
    await pressButton(/^Cordless drill,/i);
    await fillField('Price each', '119.50');
    await pressButton('Done');
    await screen.findByText(/\$9\.50 less than the receipt’s subtotal/);

    await pressButton('Save 1 item');

    const otherClient = await waitForUpload(account);
    expect(await otherClient.listRows('assets')).toMatchObject([{ unitPriceMinor: 11_950 }]);
  });

  test('lets the user skip reading and add a row', async () => {
    const { device } = await renderSignedInApp();
    device.services.textRecognizer.recognizeText = () => new Promise(() => undefined);
    await photographReceipt(device, HARDWARE_RECEIPT_LINES);
    await pressButton('Enter it myself');
    await pressButton('Add item');
    await fillField('Name', 'Tent');
    await fillField('Price each', '250');

    await pressButton('Done');

    expect(await screen.findByRole('button', { name: 'Tent, Sports, $250.00' })).toBeOnTheScreen();
  });

  test('suggests the shop of an earlier purchase', async () => {
    const purchases = [buildPurchase({ merchant: 'Corner Toys' })];
    const { device } = await renderSignedInApp({ purchases });
    await photographReceipt(device, []);

    fireEvent(await screen.findByLabelText('Bought from'), 'focus');
    await pressButton('Corner Toys');

    expect(await screen.findByLabelText('Bought from')).toHaveDisplayValue('Corner Toys');
  });

  test('reuses a category that the user corrected', async () => {
    const categoryCorrections = [createCategoryCorrection('Work light', 'vehicle')];
    const { device } = await renderSignedInApp({ categoryCorrections });

    await photographReceipt(device, HARDWARE_RECEIPT_LINES);

    expect(await screen.findByRole('button', { name: /^Work light, Vehicle/i })).toBeOnTheScreen();
  });

  test('warns of a possible duplicate and still saves', async () => {
    const purchase = buildPurchase({ orderDate: '2026-01-14', totalMinor: 26_296 });
    const assets = [buildAsset({ purchaseId: purchase.id })];
    const { device } = await renderSignedInApp({ purchases: [purchase], assets });
    await pressButton('Add');
    await photographReceipt(device, HARDWARE_RECEIPT_LINES);
    await screen.findByText(/^You may have added this already/);

    await pressButton('Save 3 items');

    expect(await screen.findByText('3 items added')).toBeOnTheScreen();
  });
});

describe('a saved item', () => {
  async function openItemWithPhoto() {
    const asset = buildAsset({ name: 'Tent' });
    await renderSignedInApp({
      assets: [asset],
      attachments: [buildAttachment({ parentId: asset.id })],
    });
    await openInventoryItem('Tent');
  }

  test('opens an added PDF receipt through the share sheet', async () => {
    const { device } = await renderSignedInApp({ assets: [buildAsset({ name: 'Tent' })] });
    device.queueDocument({ name: 'invoice.pdf', content: '%PDF-1.7' });
    await openInventoryItem('Tent');
    await pressButton(/^Add a receipt/);
    await pressButton('Choose a PDF');
    await pressButton('Receipt, PDF');

    await pressButton('Open PDF');

    await waitFor(() => expect(device.getSharedFiles()).toMatchObject([{ name: 'receipt.pdf' }]));
  });

  test('no longer shows a photo that is deleted in the viewer', async () => {
    await openItemWithPhoto();
    await pressButton('Photo 1 of 1');
    await pressButton('Delete photo');

    await pressButton('Delete');

    await screen.findByText('Proof of purchase');
    expect(screen.queryByRole('button', { name: 'Photo 1 of 1' })).toBeNull();
  });

  test('no longer shows a photo that is removed in the form', async () => {
    await openItemWithPhoto();
    await pressButton('Edit');
    await pressButton('Photos, 1');
    await pressButton('Remove photo 1');

    await pressButton('Save');

    await screen.findByText('Proof of purchase');
    expect(screen.queryByRole('button', { name: 'Photo 1 of 1' })).toBeNull();
  });
});
