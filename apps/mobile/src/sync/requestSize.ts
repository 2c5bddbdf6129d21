import { MAX_JSON_REQUEST_BYTES } from '@inventory/core';

/** Reserved for the fields of a sync request other than its list. */
const ENVELOPE_BYTES = 32 * 1024;

/** Returns the longest prefix of `items` whose JSON fits in one request, and at least one item. */
export function limitToRequestSize<Item>(items: readonly Item[]): readonly Item[] {
  const encoder = new TextEncoder();
  let byteCount = ENVELOPE_BYTES;
  for (const [index, item] of items.entries()) {
    byteCount += encoder.encode(JSON.stringify(item)).length;
    if (byteCount > MAX_JSON_REQUEST_BYTES && index > 0) {
      return items.slice(0, index);
    }
  }
  return items;
}
