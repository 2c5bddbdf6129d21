import { randomUUID } from 'node:crypto';
import { buildAsset, buildAttachment } from '../../test';
import { applyTestMutation, getRejection } from '../../test/applyTestMutation';

const asset = buildAsset();
const attachment = {
  kind: 'photo',
  parentId: asset.id,
  fileId: randomUUID(),
  contentType: 'image/jpeg',
};
const mutation = { type: 'addAttachment', attachment };

test('adds an attachment whose file is not uploaded yet', () => {
  expect(applyTestMutation(mutation, { assets: [asset] }).upserts.attachments).toMatchObject([
    { ...attachment, isUploaded: false },
  ]);
});

test('rejects a photo of a deleted asset', () => {
  expect(getRejection(mutation)).toMatchObject({ code: 'asset_not_found' });
});

test('rejects the 21st attachment of a parent', () => {
  const attachments = Array.from({ length: 20 }, () => buildAttachment({ parentId: asset.id }));

  expect(getRejection(mutation, { assets: [asset], attachments })).toMatchObject({
    code: 'too_many_attachments',
  });
});
