import type { ReceiptRow } from '../rows/receiptRow';
import { FOOD_DEPARTMENTS } from '../vocabulary';
import type { Entry } from './entries';

/** What a tax flag, a price by weight or a department heading says about an item. */
export type FoodMark = 'food' | 'likelyFood' | 'nonFood' | 'none';

/** American tills flag food with an F after the price or the code, or an E (exempt) before it. */
const FOOD_FLAG_PATTERN =
  /\.\d\d ?(?:F[A-Z]?|[NT] ?F)$|\d{9} ?K?(?:F[A-Z]?|[NT]F) |\bNF \$|^E \d{4}/;
const WEIGHT_PRICE_PATTERN = /\/ ?(?:kg|[l1I]b)\b/i;

/** Maps each row to the nearest department heading above it. */
export function indexDepartments(body: ReceiptRow[]): Map<ReceiptRow, ReceiptRow | undefined> {
  const departmentByRow = new Map<ReceiptRow, ReceiptRow | undefined>();
  let department: ReceiptRow | undefined;
  for (const row of body) {
    department = row.kind === 'department' ? row : department;
    departmentByRow.set(row, department);
  }
  return departmentByRow;
}

export function findFoodMark({ row, below }: Entry, department: ReceiptRow | undefined): FoodMark {
  if (FOOD_FLAG_PATTERN.test(row.line.text)) {
    return 'food';
  }
  if (department) {
    return FOOD_DEPARTMENTS.matchesStart(department.line.key) ? 'likelyFood' : 'nonFood';
  }
  const isWeighed = [row, ...below].some(({ line }) => WEIGHT_PRICE_PATTERN.test(line.text));
  return isWeighed ? 'likelyFood' : 'none';
}
