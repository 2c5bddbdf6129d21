import { createNameKey } from '@inventory/core';

const MAX_SUGGESTION_COUNT = 8;

/** Returns the suggestions that contain `text`, ignoring case and accents, but not `text` itself. */
export function filterSuggestions(suggestions: readonly string[], text: string): string[] {
  const textKey = createNameKey(text);
  return suggestions
    .filter((suggestion) => suggestion !== text && createNameKey(suggestion).includes(textKey))
    .slice(0, MAX_SUGGESTION_COUNT);
}
