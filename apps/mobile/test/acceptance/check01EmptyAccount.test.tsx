import { screen } from '@testing-library/react-native';
import { renderSignedInApp } from '../renderApp';

test('offers a new account four ways to add an item', async () => {
  await renderSignedInApp();

  expect(await screen.findByText('No items yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Connect Gmail/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Copy forwarding address/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Add by photo/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Add manually/ })).toBeOnTheScreen();
});

test('shows totals of 0 for a new account', async () => {
  await renderSignedInApp();

  expect(await screen.findByLabelText('Total value, $0')).toBeOnTheScreen();
  expect(screen.getByText('Total paid $0')).toBeOnTheScreen();
});
