/** Compares by UTF-16 code unit. `localeCompare` is too slow on Hermes to sort thousands of rows. */
export function compareText(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
