import { screen } from '@testing-library/react-native';
import { HARDWARE_RECEIPT_LINES, photographReceipt, waitForUpload } from '../captureInteractions';
import { pressButton } from '../interactions';
import { renderSignedInApp } from '../renderApp';

test('prefills three rows from a photo of a receipt with three lines', async () => {
  const { device } = await renderSignedInApp();

  await photographReceipt(device, HARDWARE_RECEIPT_LINES);

  expect(await screen.findByText('3 items found')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Cordless drill,.*\$129\.00$/i })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Work light,.*\$49\.98$/i })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Step ladder,.*\$64\.50$/i })).toBeOnTheScreen();
});

test('saves the rows as three active assets under one purchase with the receipt', async () => {
  const { account, device } = await renderSignedInApp();
  await photographReceipt(device, HARDWARE_RECEIPT_LINES);

  await pressButton('Save 3 items');

  const otherClient = await waitForUpload(account);
  const purchases = await otherClient.listRows('purchases');
  expect(purchases).toMatchObject([
    { source: 'photo', orderDate: '2026-01-16', totalMinor: 26_296 },
  ]);
  const purchaseId = purchases[0].id;
  expect(await otherClient.listRows('assets')).toMatchObject(
    Array(3).fill({ purchaseId, status: 'active' }),
  );
  expect(await otherClient.listRows('attachments')).toMatchObject([
    { kind: 'receipt', parentId: purchaseId },
  ]);
});
