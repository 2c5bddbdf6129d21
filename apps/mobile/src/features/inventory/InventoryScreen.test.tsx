import { buildAsset } from '@inventory/core/test';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, pressTab } from '../../../test/interactions';
import { renderSignedInApp } from '../../../test/renderApp';
import { waitForServerAssets } from '../../../test/serverAssets';
import { writeServerRows } from '../../../test/testUser';

const SEARCH_LABEL = 'Search items, shops or notes';
const ROW_NAME_PATTERN = /^(Laptop|Tent|Étagère)$/;

// A manual value does not depend on the current date.
const laptop = buildAsset({ name: 'Laptop', category: 'electronics', manualValueMinor: 90_000 });
const tent = buildAsset({ name: 'Tent', category: 'sports', manualValueMinor: 20_000 });
const shelf = buildAsset({ name: 'Étagère', category: 'home', manualValueMinor: 5_000 });

async function renderInventory(assets = [laptop, tent, shelf]) {
  const app = await renderSignedInApp({ assets });
  await pressTab('Inventory');
  await screen.findByLabelText(SEARCH_LABEL);
  return app;
}

async function expectRowNames(expectedNames) {
  await waitFor(() => {
    const names = screen.queryAllByText(ROW_NAME_PATTERN).map(({ props }) => props.children);
    expect(names).toEqual(expectedNames);
  });
}

test('totals 2 at 1.00 and 5 at 5.00 as 27', async () => {
  await renderInventory([
    buildAsset({ category: 'jewelry', quantity: 2, unitPriceMinor: 100 }),
    buildAsset({ category: 'jewelry', quantity: 5, unitPriceMinor: 500 }),
  ]);

  expect(await screen.findByText('$27')).toBeOnTheScreen();
});

test('shows only the items that match the search', async () => {
  await renderInventory();

  await fillField(SEARCH_LABEL, 'etagere');

  await expectRowNames(['Étagère']);
});

test('offers to add an item that the search does not find', async () => {
  await renderInventory();
  await fillField(SEARCH_LABEL, 'kayak');

  await pressButton('Add “kayak”');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('kayak');
});

test('filters by category', async () => {
  await renderInventory();

  await pressButton('Category');
  await pressControl('checkbox', 'Sports');
  await pressButton('Done');

  await expectRowNames(['Tent']);
});

test('sorts by name', async () => {
  await renderInventory();

  await pressButton('Sort by, Highest value');
  await pressControl('radio', 'Name A–Z');

  await expectRowNames(['Étagère', 'Laptop', 'Tent']);
});

test('re-renders only the row of an edited item', async () => {
  const { account, device } = await renderInventory();
  // React gives an element a new props object each time its parent renders.
  const previousProps = (await screen.findAllByText(ROW_NAME_PATTERN)).map(({ props }) => props);

  await writeServerRows(account, { assets: [{ ...tent, manualValueMinor: 30_000 }] });
  device.enterForeground();
  await screen.findByText('$300');

  const rerenderedNames = screen
    .getAllByText(ROW_NAME_PATTERN)
    .filter(({ props }) => !previousProps.includes(props))
    .map(({ props }) => props.children);
  expect(rerenderedNames).toEqual(['Tent']);
});

describe('deleting one item', () => {
  test('asks for confirmation after the swipe button', async () => {
    await renderInventory([tent]);
    fireEvent(await screen.findByRole('button', { name: /^Tent/ }), 'swipeableOpenStartDrag');

    fireEvent.press(await screen.findByText('Delete', { includeHiddenElements: true }));

    expect(await screen.findByText('Delete “Tent”?')).toBeOnTheScreen();
  });

  test('deletes through the accessibility action', async () => {
    await renderInventory();
    const row = await screen.findByRole('button', { name: /^Tent/ });

    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await pressButton('Delete');

    await expectRowNames(['Laptop', 'Étagère']);
  });
});

describe('selection', () => {
  test('changes the category of the selected items', async () => {
    const { account } = await renderInventory();
    fireEvent(await screen.findByRole('button', { name: /^Tent/ }), 'longPress');
    await pressControl('checkbox', /^Étagère/);

    await pressButton('Category, selected items');
    await pressControl('radio', 'Office');

    await waitForServerAssets(account, {
      Laptop: { category: 'electronics' },
      Tent: { category: 'office' },
      Étagère: { category: 'office' },
    });
  });

  test('moves the selected items to a new room', async () => {
    const { account } = await renderInventory([laptop, tent]);
    await pressButton('Select items');
    await pressButton('Select all');

    await pressButton('Room, selected items');
    await fillField('Room name', 'Attic');
    await pressButton('Add “Attic”');

    await waitForServerAssets(account, { Laptop: { room: 'Attic' }, Tent: { room: 'Attic' } });
  });

  test('deletes only the search results after "Select all"', async () => {
    await renderInventory();
    await fillField(SEARCH_LABEL, 'tent');
    await pressButton('Select items');
    await pressButton('Select all');

    await pressButton('Delete, selected items');
    fireEvent.press(await screen.findByLabelText('Delete'));
    await pressButton('Clear search');

    await expectRowNames(['Laptop', 'Étagère']);
  });
});
