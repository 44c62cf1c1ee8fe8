import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createTrader } from '../../../../test/apiFixtures';
import { addPastTrade, findUnusedShoe } from '../../../../test/marketFixtures';
import { addPair } from '../../../../test/pairFixtures';
import { API_URL, createTestDevice, pressControl, renderApp } from '../../../../test/renderApp';
import { formatEstimate } from '../../../ui/format/money';

let member, shoe;

beforeEach(async () => {
  member = await createTrader(API_URL);
  shoe = await findUnusedShoe(member);
});

async function renderShoeDetail() {
  Linking.getInitialURL.mockResolvedValueOnce(`crosslace://app/shoes/${shoe.id}`);
  const device = renderApp(createTestDevice({ member }));
  await screen.findByText('Available by size');
  return device;
}

it('switches from the catalogue value to a traded size’s median, also offline', async () => {
  for (const cashCents of [1000, 2000, 3000]) {
    await addPastTrade(API_URL, shoe.sku, { sizeUS: 9, cashCents });
  }
  const { selectedSize } = await member.api.get(`/shoes/${shoe.id}?sizeUS=9`);
  const device = await renderShoeDetail();
  expect(screen.getByText(/^Catalogue value/)).toBeOnTheScreen();
  device.setOnline(false);
  await pressControl('US 9 · None', 'radio');
  expect(screen.getByText(/^Median of the last 3 trades/)).toBeOnTheScreen();
  expect(
    screen.getByLabelText(`Value · US 9: ${formatEstimate(selectedSize.estimatedValueCents)}`),
  ).toBeOnTheScreen();
});

it('lists a completed trade in the history', async () => {
  await addPastTrade(API_URL, shoe.sku, { sizeUS: 9, cashCents: 4000 });
  await renderShoeDetail();
  await pressControl(/^All trades/);
  await screen.findByText(/^A pair is valued/);
  expect(screen.getByLabelText(/^Traded .* US 9 · \$40 cash/)).toBeOnTheScreen();
});

it('counts a new Wishlist entry in the demand', async () => {
  await renderShoeDetail();
  await pressControl('Add to Wishlist');
  await pressControl('Save to Wishlist');
  expect(await screen.findByText('1 collector wants this shoe, 1 in US 10.5.')).toBeOnTheScreen();
});

it('counts a quick-added pair in the supply', async () => {
  await renderShoeDetail();
  await pressControl('Add to Closet');
  await screen.findByText('Quick add');
  fireEvent.press(screen.getAllByRole('button', { name: 'Add to Closet' }).at(-1));
  expect(await screen.findByLabelText('Supply: 1')).toBeOnTheScreen();
});

it('offers other sizes when no owner has the member’s', async () => {
  const owner = await createTrader(API_URL);
  await addPair(owner, shoe.sku, { sizeUS: 12 });
  await renderShoeDetail();
  await pressControl('See owners');
  await pressControl('See all sizes');
  expect(await screen.findByText(`@${owner.username}`)).toBeOnTheScreen();
});

it('counts each other owner of the size once on See owners', async () => {
  const [firstOwner, secondOwner] = [await createTrader(API_URL), await createTrader(API_URL)];
  for (const owner of [member, firstOwner, firstOwner, secondOwner]) {
    await addPair(owner, shoe.sku);
  }
  await renderShoeDetail();

  expect(screen.getByRole('button', { name: 'See 2 owners' })).toBeOnTheScreen();
});

it('states the catalogue value beside an estimate from trades', async () => {
  for (const cashCents of [1000, 2000, 3000]) {
    await addPastTrade(API_URL, shoe.sku, { cashCents });
  }
  await renderShoeDetail();

  expect(screen.getByText(/^Median of/)).toHaveTextContent(
    `Catalogue value: ${formatEstimate(shoe.estimatedValueCents)}`,
    { exact: false },
  );
});

it('leads from an owner to the offer builder', async () => {
  const owner = await createTrader(API_URL);
  await addPair(owner, shoe.sku);
  await renderShoeDetail();

  await pressControl('See 1 owner');
  await pressControl('Make offer');

  expect(await screen.findByText(`Offer to @${owner.username}`)).toBeOnTheScreen();
});
