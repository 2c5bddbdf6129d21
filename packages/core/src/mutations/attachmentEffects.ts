import type { Timestamp } from '../dates';
import { createAttachmentId, type Attachment } from '../inventory';
import type { RowChanges } from '../sync';
import { MAX_ATTACHMENTS_PER_PARENT, ValidationError } from '../validation';
import { getAsset, getPurchase, type EffectContext } from './effectContext';
import type { AddAttachment, DeleteAttachment, NewAttachment } from './mutation';
import type { ScopedRows } from './mutationScope';

export function createAttachment(
  fields: NewAttachment,
  rows: ScopedRows,
  createdAt: Timestamp,
): Attachment {
  const parent =
    fields.kind === 'photo' ? getAsset(rows, fields.parentId) : getPurchase(rows, fields.parentId);
  const id = createAttachmentId(parent.id, fields.fileId);
  const siblings = rows.attachments.filter(({ parentId }) => parentId === parent.id);
  if (siblings.some((sibling) => sibling.id === id)) {
    throw new ValidationError('duplicate_id', `Attachment exists: attachmentId=${id}`);
  }
  if (siblings.length >= MAX_ATTACHMENTS_PER_PARENT) {
    const message = `Expected at most ${MAX_ATTACHMENTS_PER_PARENT} attachments: parentId=${parent.id}`;
    throw new ValidationError('too_many_attachments', message);
  }
  return { ...fields, id, isUploaded: false, createdAt };
}

export function addAttachment(
  { attachment }: AddAttachment,
  { rows, createdAt }: EffectContext,
): RowChanges {
  return { upserts: { attachments: [createAttachment(attachment, rows, createdAt)] } };
}

export function deleteAttachment({ attachment }: DeleteAttachment): RowChanges {
  return {
    tombstones: { attachments: [createAttachmentId(attachment.parentId, attachment.fileId)] },
  };
}
