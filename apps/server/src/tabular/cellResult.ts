/** `ambiguous` means that the cell has two readings and its column does not select one. */
export type CellResult<Value> =
  | { status: 'parsed'; value: Value }
  | { status: 'ambiguous'; readings: [Value, Value] }
  | { status: 'invalid' };

/** @param readings - The value of a cell in each possible format, or null where it has none. */
export function resolveReadings<Value>(readings: readonly (Value | null)[]): CellResult<Value> {
  const [value, ...otherValues] = readings.filter((reading) => reading !== null);
  if (value === undefined) {
    return { status: 'invalid' };
  }
  const otherValue = otherValues.find((reading) => reading !== value);
  return otherValue === undefined
    ? { status: 'parsed', value }
    : { status: 'ambiguous', readings: [value, otherValue] };
}

/**
 * Returns the format of a column, or null when no cell shows it or the cells disagree.
 * @param findCellFormat - Returns null for a cell that does not show its format.
 */
export function detectColumnFormat<Format>(
  cells: readonly string[],
  findCellFormat: (cell: string) => Format | null,
): Format | null {
  const result = resolveReadings(Array.from(new Set(cells), findCellFormat));
  return result.status === 'parsed' ? result.value : null;
}
