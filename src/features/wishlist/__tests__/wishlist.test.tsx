import { screen, waitFor } from '@testing-library/react-native';
import { createTrader } from '../../../../test/apiFixtures';
import { addPairToWishlist } from '../../../../test/feedFixtures';
import { findUnusedShoe } from '../../../../test/marketFixtures';
import { SKUS } from '../../../../test/offerFixtures';
import { addPair } from '../../../../test/pairFixtures';
import {
  API_URL,
  createTestDevice,
  enterText,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';

let member, shoe;

beforeEach(async () => {
  member = await createTrader(API_URL);
  shoe = await findUnusedShoe(member);
});

async function renderWishlist(device = createTestDevice({ member })) {
  renderApp(device);
  await pressControl('Closet', 'tab');
  await pressControl(/^Wishlist/, 'tab');
  return device;
}

const saveEntry = () => member.api.put(`/wishlist/${shoe.id}`, { sizes: [10.5] });

it('adds a shoe from search in the member’s size', async () => {
  await renderWishlist();
  await pressControl('Add a shoe');
  await enterText('Search shoes', shoe.sku);
  await pressControl(`Add ${shoe.name} to Wishlist`);
  await pressControl('Save to Wishlist');
  await screen.findByLabelText(`Edit Wishlist sizes of ${shoe.name}`);
  await pressControl('Back');
  expect(
    await screen.findByRole('button', { name: /US 10.5 · about .* None yet/ }),
  ).toBeOnTheScreen();
});

it('edits the sizes of an entry', async () => {
  await saveEntry();
  await renderWishlist();
  await pressControl(`Edit or remove ${shoe.name}`);
  await pressControl('US 9', 'checkbox');
  await pressControl('Save sizes');
  expect(await screen.findByText(/^US 9, 10.5 · about/)).toBeOnTheScreen();
});

it('cannot save an entry without a size', async () => {
  await saveEntry();
  await renderWishlist();
  await pressControl(`Edit or remove ${shoe.name}`);
  await pressControl('US 10.5', 'checkbox');
  expect(screen.getByRole('button', { name: 'Save sizes' })).toBeDisabled();
});

it('removes an entry', async () => {
  await saveEntry();
  await renderWishlist();
  await pressControl(`Edit or remove ${shoe.name}`);
  await pressControl('Remove from Wishlist');
  expect(await screen.findByText('What are you after?')).toBeOnTheScreen();
});

it('restores the saved sizes when a removal is undone', async () => {
  await saveEntry();
  await renderWishlist();
  await pressControl(`Edit or remove ${shoe.name}`);
  await pressControl('US 9', 'checkbox');
  await pressControl('Remove from Wishlist');
  await pressControl('Undo');
  await screen.findByText('Back on your Wishlist');
  expect((await member.api.get('/wishlist')).items).toMatchObject([{ sizes: [10.5] }]);
});

it('leads from a mutual match to a pre-filled offer', async () => {
  const owner = await createTrader(API_URL);
  const myPair = await addPair(member, SKUS.panda, { sizeUS: 9 });
  const theirPair = await addPair(owner, shoe.sku);
  await addPairToWishlist(owner, myPair);
  await saveEntry();
  await renderWishlist();
  await pressControl(/1 owner wants a pair of yours/);
  await pressControl(/^Offer /);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Send offer' })).toBeEnabled());
  await pressControl('Send offer');
  await screen.findByText('Offer sent');
  const { pendingOffers } = await member.api.get(`/closet/${myPair.id}`);
  expect(await owner.api.get(`/offers/${pendingOffers[0].id}`)).toMatchObject({
    fromItemIds: [myPair.id],
    toItemIds: [theirPair.id],
  });
});

it('shows the cached Wishlist after an offline cold start, with writes disabled', async () => {
  await saveEntry();
  const device = await renderWishlist();
  await waitFor(() => expect(device.storedValues.get('query-cache')).toContain('mutualOwnerCount'));
  screen.unmount();
  device.setOnline(false);
  await renderWishlist(device);
  await pressControl(`Edit or remove ${shoe.name}`);
  expect(await screen.findByRole('button', { name: 'Remove from Wishlist' })).toBeDisabled();
});

it('searches the cached Wishlist offline', async () => {
  await saveEntry();
  const device = await renderWishlist();
  await screen.findByText(shoe.name);
  await pressControl('Open search');
  device.setOnline(false);
  await enterText('Search your Wishlist', 'zzz');
  expect(await screen.findByText('Not on your Wishlist')).toBeOnTheScreen();
});

it('carries a search without results over to the catalogue', async () => {
  await saveEntry();
  await renderWishlist();
  await pressControl('Open search');
  await enterText('Search your Wishlist', SKUS.panda);
  await pressControl('Add a shoe');
  expect(await screen.findByLabelText('Search shoes')).toHaveDisplayValue(SKUS.panda);
});
