import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createTrader } from '../../../../test/apiFixtures';
import { createMutualMatch } from '../../../../test/feedFixtures';
import { addPair, findShoe } from '../../../../test/pairFixtures';
import { API_URL, createTestDevice, pressControl, renderApp } from '../../../../test/renderApp';
import { describeOfferAction } from '../../market/market.messages';

it('sends a For you card’s offer unchanged from the builder', async () => {
  const { viewer, owner } = await createMutualMatch(API_URL);
  const [match] = (await viewer.api.get('/feed/for-you')).items;
  renderApp(createTestDevice({ member: viewer }));
  fireEvent.press(
    (await screen.findAllByRole('button', { name: describeOfferAction(match.offer) }))[0],
  );
  await waitFor(() => expect(screen.getByRole('button', { name: 'Send offer' })).toBeEnabled());
  await pressControl('Send offer');
  await screen.findByRole('heading', { name: 'Trades' });
  expect((await owner.api.get('/offers?segment=received')).items).toMatchObject([match.offer]);
});

it('asks a member with an empty Closet to add a pair', async () => {
  renderApp(createTestDevice({ member: await createTrader(API_URL) }));
  await pressControl('Add a pair to trade');
  expect(await screen.findByRole('heading', { name: 'Add to Closet' })).toBeOnTheScreen();
});

it('shows a followed collector’s new pair after a pull to refresh', async () => {
  const viewer = await createTrader(API_URL);
  const owner = await createTrader(API_URL);
  await viewer.api.put(`/follows/${owner.id}`);
  renderApp(createTestDevice({ member: viewer }));
  await pressControl('Following', 'tab');
  await screen.findByText('Nothing new yet');
  const pair = await addPair(owner, 'CP9654');
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(await screen.findByText(pair.shoe.name)).toBeOnTheScreen();
});

describe('a followed collector’s change', () => {
  let viewer, owner;

  beforeEach(async () => {
    [viewer, owner] = [await createTrader(API_URL), await createTrader(API_URL)];
    await viewer.api.put(`/follows/${owner.id}`);
  });

  function renderFollowing() {
    renderApp(createTestDevice({ member: viewer }));
    return pressControl('Following', 'tab');
  }

  it('shows a pair that is no longer Untouchable', async () => {
    const pair = await addPair(owner, 'CP9654', { willingness: 3 });
    await owner.api.patch(`/closet/${pair.id}`, { willingness: 1 });
    await renderFollowing();
    expect(await screen.findByText(/^Now up for trade/)).toBeOnTheScreen();
  });

  it('shows a size added to a Wishlist shoe', async () => {
    const shoe = await findShoe(owner, 'CP9654');
    await owner.api.put(`/wishlist/${shoe.id}`, { sizes: [9] });
    await owner.api.put(`/wishlist/${shoe.id}`, { sizes: [9, 11] });
    await renderFollowing();
    expect(await screen.findByText(/^Wants more sizes/)).toBeOnTheScreen();
  });
});

it('suggests collectors while Following is empty', async () => {
  const { viewer } = await createMutualMatch(API_URL);
  renderApp(createTestDevice({ member: viewer }));
  await pressControl('Following', 'tab');
  expect(await screen.findByText('Collectors to follow')).toBeOnTheScreen();
});

it('shows cached cards after an offline launch', async () => {
  const { viewer, owner } = await createMutualMatch(API_URL);
  const device = renderApp(createTestDevice({ member: viewer }));
  await waitFor(() => expect(device.storedValues.get('query-cache')).toContain(owner.username));
  screen.unmount();
  device.setOnline(false);
  renderApp(device);
  expect((await screen.findAllByText('You both want this'))[0]).toBeOnTheScreen();
  expect(screen.getByText(/offline/i)).toBeOnTheScreen();
});

it('leads from an empty Following feed to the collector search', async () => {
  renderApp(createTestDevice({ member: await createTrader(API_URL) }));
  await pressControl('Following', 'tab');
  await pressControl('Find collectors');
  expect(await screen.findByLabelText('Search collectors')).toBeOnTheScreen();
});

it('opens shoe detail from Trending', async () => {
  renderApp(createTestDevice({ member: await createTrader(API_URL) }));
  await pressControl('Trending', 'tab');
  await pressControl(/^Number 1 ·/);
  expect(await screen.findByText('Available by size')).toBeOnTheScreen();
});
