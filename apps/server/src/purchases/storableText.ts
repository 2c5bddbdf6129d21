import {
  MAX_NOTES_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  UNSTORABLE_CHARACTER_PATTERN,
} from '@inventory/core';

const ELLIPSIS = '…';

function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTER_PATTERN, '');
}

/** Cuts at the last word boundary, unless that would drop more than half of `maxLength`. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  const maxEndIndex = maxLength - ELLIPSIS.length;
  const spaceIndex = text.lastIndexOf(' ', maxEndIndex);
  const endIndex = spaceIndex > maxLength / 2 ? spaceIndex : maxEndIndex;
  // The cut can split a surrogate pair.
  return removeUnstorableCharacters(text.slice(0, endIndex)).replace(/[ ,;:|–-]+$/, '') + ELLIPSIS;
}

export function cleanLine(text: string): string {
  return removeUnstorableCharacters(text).replace(/\s+/g, ' ').trim();
}

/** Returns a value for a `short_text` column: one line of bounded length, or null if it is empty. */
export function cleanShortText(text: string | null | undefined): string | null {
  return text ? shortenText(cleanLine(text), MAX_SHORT_TEXT_LENGTH) || null : null;
}

/** Returns a value for a `long_text` column, with its line breaks, or null if it is empty. */
export function cleanLongText(text: string | null | undefined): string | null {
  return text
    ? shortenText(removeUnstorableCharacters(text).trim(), MAX_NOTES_LENGTH) || null
    : null;
}
