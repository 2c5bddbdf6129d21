import { randomInt } from 'node:crypto';
import { Router } from 'express';
import { createConfirmationEmail } from './demoEmails';
import { addDemoEmail } from './demoMailbox';
import type { FakeMailbox } from './fakeMailbox';
import { renderPage } from './htmlPage';

function renderMailboxPage(mailbox: FakeMailbox): string {
  const subjectItems = mailbox.searchMessages('').map(({ subject }) => `<li>${subject}</li>`);
  return renderPage(
    'Demo mailbox',
    `<p>Purchase Inventory has ${mailbox.refreshTokens.size > 0 ? 'access' : 'no access'}.</p>
    <form method="post">
      <footer>
        <button formaction="/mailbox/revocations">Revoke</button>
        <button formaction="/mailbox/orders">New order</button>
      </footer>
    </form>
    <ul>${subjectItems.join('')}</ul>`,
  );
}

/** Serves `/mailbox`, where a developer causes new mail or a revoked token. */
export function createDemoMailboxRouter(mailbox: FakeMailbox): Router {
  const router = Router();
  router.get('/mailbox', (_request, response) => {
    response.send(renderMailboxPage(mailbox));
  });
  router.post('/mailbox/orders', async (_request, response) => {
    // The price varies, because an equal total on the same day counts as a possible duplicate.
    const email = createConfirmationEmail({
      shop: 'Brightwire',
      orderNumber: `BW-${randomInt(8_000_000, 9_000_000)}`,
      items: [
        { name: 'JBL Charge 5 Bluetooth Speaker', unitPriceMinor: randomInt(120, 180) * 100 },
      ],
    });
    await addDemoEmail(mailbox, email, new Date());
    response.redirect('/mailbox');
  });
  router.post('/mailbox/revocations', (_request, response) => {
    mailbox.revokeTokens();
    response.redirect('/mailbox');
  });
  return router;
}
