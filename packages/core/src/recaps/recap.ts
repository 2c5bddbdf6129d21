import type { CalendarDate } from '../dates';
import type { ValueChange } from '../totals';

/** The seven days from `weekStart` to `weekEnd`, inclusive. */
export type Recap = {
  id: string;
  weekStart: CalendarDate;
  weekEnd: CalendarDate;
  change: ValueChange;
  newAssetIds: string[];
};
