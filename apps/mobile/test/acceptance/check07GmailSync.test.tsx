import { connectGmail, openGmailDisclosure } from '../gmailInteractions';
import { pressButton, pressTab } from '../interactions';

test('adds the item of a new Gmail order on "Sync now", with a link to its email', async () => {
  const { account, device, receiveOrder } = await openGmailDisclosure();
  await connectGmail();
  const threadId = await receiveOrder('Camping Tent');

  await pressButton('Sync now');
  await pressTab('Inventory');
  await pressButton(/^Camping Tent, Northwind/);
  await pressButton('Open email in Gmail');

  const address = encodeURIComponent(account.email);
  expect(device.getOpenedUrls()).toEqual([
    `https://mail.google.com/mail/mu/mp/?authuser=${address}#cv/All%20Mail/${threadId}`,
  ]);
});
