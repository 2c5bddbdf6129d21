import type { ColumnMapping, ImportField } from '@inventory/core';

/** Takes `columnIndex` from any other field. With null, `field` has no column. */
export function assignColumn(
  mapping: ColumnMapping,
  field: ImportField,
  columnIndex: number | null,
): ColumnMapping {
  const otherEntries = Object.entries(mapping).filter(
    ([otherField, otherIndex]) => otherField !== field && otherIndex !== columnIndex,
  );
  return {
    ...Object.fromEntries(otherEntries),
    ...(columnIndex !== null && { [field]: columnIndex }),
  };
}
