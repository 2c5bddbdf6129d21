import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Calendar } from 'react-native-paper-dates';
import { fillField, pressButton, pressTab } from './interactions';

export async function openInventoryItem(name) {
  await pressTab('Inventory');
  await pressButton(new RegExp(`^${name},`));
  await screen.findByText('Proof of purchase');
}

/** Opens the form from an empty Home and fills it for an item that was bought a year ago. */
export async function fillNewItem({ name = 'Laptop', price = '1000' } = {}) {
  await pressButton(/^Add manually/);
  await fillField('Name', name);
  await fillField('Price each', price);
  await pressButton('About 1 year ago');
}

/** Selects `date` in the open calendar, which must show its month or an adjacent one. */
export async function selectCalendarDate(date) {
  const calendar = await waitFor(() => screen.UNSAFE_getByType(Calendar.type));
  // The calendar renders its days only after it has been measured.
  const [measuredView] = calendar.findAll(({ props }) => props.onLayout);
  fireEvent(measuredView, 'layout', { nativeEvent: { layout: { width: 358, height: 436 } } });
  const [year, month, day] = date.split('-').map(Number);
  const dayTestId = `react-native-paper-dates-day-${year}-${month - 1}-${day}`;
  fireEvent.press(await screen.findByTestId(dayTestId));
}

/** Presses the sheet's button, which has the same name as the button that opened the sheet. */
export function confirmSale() {
  fireEvent.press(screen.getAllByRole('button', { name: 'Mark as sold' }).at(-1));
}

/** Sells the whole quantity of the item whose detail is open. */
export async function sellOpenItem(price) {
  await pressButton('Mark as sold');
  await fillField(/^Sale price/, price);
  confirmSale();
  await screen.findByRole('button', { name: 'Undo sale' });
}
