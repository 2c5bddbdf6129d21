import { act, renderHook } from '@testing-library/react-native';
import { EMPTY_FILTER } from './inventoryFilter';
import { useVisibleRowsFirst } from './useVisibleRowsFirst';

/** Returns the hook's result in each render that follows a keystroke, with 1.5 rows in view. */
function renderFilterChange() {
  const results = [];
  const { rerender } = renderHook((filter) => results.push(useVisibleRowsFirst(filter)), {
    initialProps: EMPTY_FILTER,
  });
  act(() => results[0].listProps.onLayout({ nativeEvent: { layout: { height: 99 } } }));
  const previousRenderCount = results.length;
  rerender({ ...EMPTY_FILTER, query: 't' });
  return results.slice(previousRenderCount);
}

test('does not defer a partly visible row', () => {
  const results = renderFilterChange();

  expect(results.map(({ isRowDeferred }) => isRowDeferred(1))).toEqual([false, false]);
});

test('defers a row below the viewport for one render', () => {
  const results = renderFilterChange();

  expect(results.map(({ isRowDeferred }) => isRowDeferred(2))).toEqual([true, false]);
});

test('restores the draw distance after one render', () => {
  const results = renderFilterChange();

  expect(results.map(({ listProps }) => listProps.drawDistance)).toEqual([0, 200]);
});
