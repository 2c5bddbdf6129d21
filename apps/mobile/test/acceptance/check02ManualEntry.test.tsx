import { screen } from '@testing-library/react-native';
import { fillNewItem } from '../assetInteractions';
import { pressButton } from '../interactions';
import { createTestDevice, renderSignedInApp } from '../renderApp';

test('values a laptop that was bought a year ago for 1,000 at 750 by depreciation', async () => {
  const device = await createTestDevice({ currentTime: '2027-01-08T12:00:00Z' });
  await renderSignedInApp({ device });
  await fillNewItem({ name: 'Laptop', price: '1,000' });
  await screen.findByRole('button', { name: 'Category, Electronics' });

  await pressButton('Save');

  const valueCard = await screen.findByRole('button', { name: /^Worth today/ });
  expect(valueCard).toHaveAccessibleName(/^Worth today, \$750, Depreciation,/);
});
