import type { Timestamp } from '../dates';

export const ATTACHMENT_KINDS = ['photo', 'receipt'] as const;
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

export const ATTACHMENT_CONTENT_TYPES = ['image/jpeg', 'application/pdf'] as const;
export type AttachmentContentType = (typeof ATTACHMENT_CONTENT_TYPES)[number];

/** Only an image has a thumbnail. */
export const FILE_VARIANTS = ['original', 'thumbnail'] as const;
export type FileVariant = (typeof FILE_VARIANTS)[number];

export const THUMBNAIL_EDGE_PIXELS = 480;

export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 50_000_000;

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

const PDF_HEADER_SEARCH_BYTES = 1024;

/** PDF viewers accept other bytes before the header, and some shops' invoices have them. */
export function hasPdfHeader(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, PDF_HEADER_SEARCH_BYTES)).includes('%PDF');
}
