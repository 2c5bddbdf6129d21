import { buildCreatePurchase, buildMutation } from '@inventory/core/test';
import { recapJob } from '../src/recaps/recapJob';
import { deliverEmail } from './emailDelivery';
import { buildForwardingConfirmationEmail, buildRefundEmail } from './emails';
import { uploadAttachment } from './files';
import { createMailbox, signInGmailUser, TENT_EMAIL } from './gmail';
import { buildAmazonCsv, importFile, uploadImportFile } from './importFiles';

/** Signs in a user who has used every feature, so that each user table has one of their rows. */
export async function createPopulatedUser(server) {
  const user = await signInGmailUser(server);
  const { assetId, fileId } = await uploadAttachment(user);
  const changes = { category: 'office', manualValueMinor: 100, currency: 'USD' };
  const deletedPurchase = buildCreatePurchase();
  await user.pushMutations(
    buildMutation({ type: 'updateAssets', assetIds: [assetId], changes }),
    deletedPurchase,
    buildMutation({ type: 'deleteAssets', assetIds: [deletedPurchase.assets[0].id] }),
  );

  const mailbox = await createMailbox(server, [TENT_EMAIL]);
  await user.importMailbox(mailbox);
  const pendingAuthorization = await user.authorizeMailbox(mailbox);
  await deliverEmail(server, user, buildRefundEmail());
  await deliverEmail(server, user, buildForwardingConfirmationEmail());

  const fileImport = await importFile(user, buildAmazonCsv());
  const { draft } = await uploadImportFile(user, buildAmazonCsv());
  await recapJob.run(server.dependencies);
  return { ...user, assetId, fileId, pendingAuthorization, importId: fileImport.id, draft };
}
