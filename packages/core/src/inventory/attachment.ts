import type { Timestamp } from '../dates';

export const ATTACHMENT_KINDS = ['photo', 'receipt'] as const;
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

export const ATTACHMENT_CONTENT_TYPES = ['image/jpeg', 'application/pdf'] as const;
export type AttachmentContentType = (typeof ATTACHMENT_CONTENT_TYPES)[number];

/** Links a file to its parent. The two parts of a split asset link to the same `fileId`. */
export type Attachment = {
  id: string;
  kind: AttachmentKind;
  /** An asset ID for a `photo`, a purchase ID for a `receipt`. */
  parentId: string;
  fileId: string;
  contentType: AttachmentContentType;
  /** False until the server has stored the file. */
  isUploaded: boolean;
  createdAt: Timestamp;
};

export function createAttachmentId(parentId: string, fileId: string): string {
  return `${parentId}:${fileId}`;
}
