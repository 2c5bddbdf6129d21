import type { ImportOutcome, ImportPreview, ImportRowGroup } from '@inventory/core';

export const IMPORTED_OUTCOMES: readonly ImportOutcome[] = ['added', 'pending_review'];

export function countImportedItems({ groups }: ImportPreview): number {
  return IMPORTED_OUTCOMES.reduce((count, outcome) => count + groups[outcome].rowCount, 0);
}

/** An included food or digital row stays in that list, so that the user can exclude it again. */
export function getListedGroup(preview: ImportPreview, outcome: ImportOutcome): ImportRowGroup {
  const group = preview.groups[outcome];
  if (outcome !== 'not_physical') {
    return group;
  }
  const rows = [...group.rows, ...preview.includedRows].sort(
    (first, second) => first.rowIndex - second.rowIndex,
  );
  return { rowCount: rows.length, rows };
}
