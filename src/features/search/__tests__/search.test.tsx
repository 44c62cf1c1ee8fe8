import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTrader } from '../../../../test/apiFixtures';
import {
  API_URL,
  createTestDevice,
  enterText,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';
import { createUniqueSku } from '../../../../test/shoeFixtures';

async function renderSearch() {
  const member = await createTrader(API_URL);
  const device = renderApp(createTestDevice({ member }));
  await pressControl('Search', 'tab');
  return { member, device };
}

async function submitSearch(query) {
  await enterText('Search shoes', query);
  fireEvent(screen.getByLabelText('Search shoes'), 'submitEditing');
}

it('finds a shoe by nickname as the member types', async () => {
  await renderSearch();
  await enterText('Search shoes', 'jerrys dunk');
  expect(await screen.findByRole('button', { name: /Chunky Dunky/ })).toBeOnTheScreen();
});

it('finds a collector by username', async () => {
  const { username } = await createTrader(API_URL);
  await renderSearch();
  await pressControl('Collectors', 'tab');
  await enterText('Search collectors', username);
  expect(await screen.findByText(`@${username}`)).toBeOnTheScreen();
});

it('offers a recent search after a cold start', async () => {
  const { device } = await renderSearch();
  await submitSearch('kill bill');
  screen.unmount();
  renderApp(device);
  await pressControl('Search', 'tab');
  await pressControl('kill bill');
  expect(screen.getByLabelText('Search shoes')).toHaveDisplayValue('kill bill');
});

it('clears recent searches', async () => {
  await renderSearch();
  await submitSearch('kill bill');
  await pressControl('Clear search');
  await pressControl('Clear recent searches');
  await waitFor(() => expect(screen.queryByText('Recent searches')).not.toBeOnTheScreen());
});

it('leads from a search without results to adding the shoe', async () => {
  const { member } = await renderSearch();
  const sku = createUniqueSku();
  await enterText('Search shoes', sku);
  await pressControl('Add an unlisted shoe');
  await pressControl('Nike');
  await enterText('Name', 'Air Rift');
  await enterText('Colourway', 'Black/Forest');
  await pressControl('Women’s', 'radio');
  await pressControl('Add this shoe');

  expect(await screen.findByRole('button', { name: /^Condition/ })).toBeOnTheScreen();
  expect((await member.api.get(`/shoes?query=${sku}`)).items).toMatchObject([
    { sku, brand: 'Nike', name: 'Air Rift', sizeCategory: 'women', status: 'pending' },
  ]);
});
