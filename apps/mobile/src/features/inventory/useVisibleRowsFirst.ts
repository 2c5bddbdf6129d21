import { useDeferredValue, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { MIN_TALL_ROW_HEIGHT } from '../../components';
import type { InventoryFilter } from './inventoryFilter';

const DRAW_DISTANCE = 200;

type VisibleRowsFirst = {
  listProps: { drawDistance: number; onLayout: (event: LayoutChangeEvent) => void };
  /** True while the row at `index` is below the viewport and may retain its previous content. */
  isRowDeferred: (index: number) => boolean;
};

/**
 * A new `filter` scrolls the list to the top and can replace every mounted row. The rows in the
 * viewport render at once, and those below it follow in a background render.
 */
export function useVisibleRowsFirst(filter: InventoryFilter): VisibleRowsFirst {
  const isFilterNew = useDeferredValue(filter) !== filter;
  const [maxVisibleRowCount, setMaxVisibleRowCount] = useState(Infinity);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setMaxVisibleRowCount(Math.ceil(layout.height / MIN_TALL_ROW_HEIGHT));
  }

  return {
    listProps: { drawDistance: isFilterNew ? 0 : DRAW_DISTANCE, onLayout: handleLayout },
    isRowDeferred: (index) => isFilterNew && index >= maxVisibleRowCount,
  };
}
