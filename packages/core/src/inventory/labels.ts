import type { Condition, RemovalReason } from './asset';
import type { PurchaseSource } from './purchase';

export const CONDITION_LABELS: Record<Condition, string> = {
  new: 'New',
  like_new: 'Like new',
  good: 'Good',
  fair: 'Fair',
  poor: 'Poor',
};

export const REMOVAL_REASON_LABELS: Record<RemovalReason, string> = {
  returned: 'Returned',
  stolen: 'Stolen',
  lost: 'Lost',
  damaged: 'Damaged',
  donated: 'Donated',
};

export const PURCHASE_SOURCE_LABELS: Record<PurchaseSource, string> = {
  gmail: 'Gmail',
  forward: 'Forwarded',
  photo: 'Photo',
  manual: 'Added manually',
  file_import: 'Imported file',
};
