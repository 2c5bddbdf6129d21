import { waitFor } from '@testing-library/react-native';
import { signInHeadlessClient } from './headlessClient';
import { pressButton, pressTab } from './interactions';

export const HARDWARE_RECEIPT_LINES = [
  'NORTHSIDE HARDWARE',
  '01/16/2026 14:32',
  'CORDLESS DRILL 129.00',
  'WORK LIGHT 49.98',
  'STEP LADDER 64.50',
  'SUBTOTAL 243.48',
  'TAX 19.48',
  'TOTAL $262.96',
];

// The functions that take a photo start from an empty Home or from the Add sheet.

export async function photographItem(device, photoOptions?) {
  device.queuePhoto(photoOptions);
  await pressButton(/^Add by photo/);
  await pressButton('Take photo');
}

export async function photographReceipt(device, textLines) {
  device.queuePhoto({ textLines });
  await pressButton(/^Add by photo/);
  await pressTab('Receipt');
  await pressButton('Take photo');
}

/** Returns a second device of `account`, once it has pulled an uploaded attachment. */
export async function waitForUpload(account) {
  const otherClient = await signInHeadlessClient(account);
  await waitFor(async () => {
    await otherClient.runSync();
    expect(await otherClient.listRows('attachments')).toMatchObject([{ isUploaded: true }]);
  });
  return otherClient;
}
