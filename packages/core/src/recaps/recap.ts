import type { CalendarDate } from '../dates';
import type { ValueChange } from '../totals';
import type { ValueBasis } from '../valuation';

/** Both dates are inclusive. A week has seven days, except after the recap weekday changed. */
export type RecapWeek = { weekStart: CalendarDate; weekEnd: CalendarDate };

/** `assetIds` lists the most expensive of `assetCount` assets. */
export type RecapAssetList = { assetIds: string[]; assetCount: number };

/** Amounts are for the whole quantity, in minor units of `currency`. */
export type AssetValueChange = {
  assetId: string;
  currency: string;
  endValueMinor: number;
  changeMinor: number;
  cause: ValueBasis;
};

export type Recap = RecapWeek & {
  /** Equal to `weekStart`. */
  id: string;
  change: ValueChange;
  purchases: RecapAssetList;
  disposals: RecapAssetList;
  biggestChanges: AssetValueChange[];
};
