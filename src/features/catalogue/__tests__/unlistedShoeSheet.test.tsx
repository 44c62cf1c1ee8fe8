import { screen, waitFor } from '@testing-library/react-native';
import { createTrader } from '../../../../test/apiFixtures';
import {
  API_URL,
  createTestDevice,
  enterText,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';
import { createUniqueSku } from '../../../../test/shoeFixtures';

let sku;

beforeEach(async () => {
  sku = createUniqueSku();
  renderApp(createTestDevice({ member: await createTrader(API_URL) }));
  await pressControl('Notifications');
  await pressControl('Add to your Wishlist');
  await enterText('Search shoes', sku);
  await pressControl('Add an unlisted shoe');
});

it('starts with the searched SKU', async () => {
  expect(await screen.findByLabelText('SKU')).toHaveDisplayValue(sku);
});

it('keeps typed text when it is closed and reopened', async () => {
  await enterText('Name', 'Karhu Fusion 2.0');
  await pressControl('Close sheet');
  await waitFor(() => expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen());
  await pressControl('Add an unlisted shoe');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Karhu Fusion 2.0');
});
