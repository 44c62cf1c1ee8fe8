import { screen } from '@testing-library/react-native';
import {
  createTraderWithPairs,
  sendCounter,
  sendFirstPairOffer,
  SKUS,
} from '../../../../test/offerFixtures';
import { API_URL, pressControl } from '../../../../test/renderApp';
import { renderOfferDetail, renderTradesSegment } from '../../../../test/renderTrades';

let sender, recipient, offer;

beforeEach(async () => {
  sender = await createTraderWithPairs(API_URL, [SKUS.lostAndFound]);
  recipient = await createTraderWithPairs(API_URL, [SKUS.darkMocha]);
  offer = await sendFirstPairOffer(sender, recipient);
});

it('leads to checkout after accepting', async () => {
  await renderOfferDetail(recipient, 'Received');
  await pressControl('Accept');
  await pressControl('Accept and check out');
  expect(await screen.findByRole('heading', { name: 'Checkout' })).toBeOnTheScreen();
});

it('declines after confirmation', async () => {
  await renderOfferDetail(recipient, 'Received');
  await pressControl('Decline');
  await pressControl('Yes, decline it');
  expect(await screen.findByText('You declined this offer')).toBeOnTheScreen();
});

it('lets the sender cancel', async () => {
  await renderOfferDetail(sender, 'Sent');
  await pressControl('Cancel offer');
  await pressControl('Yes, cancel it');
  expect(await screen.findByText('You cancelled this offer')).toBeOnTheScreen();
});

it('says why the offer expired while it is open', async () => {
  await renderOfferDetail(recipient, 'Received');
  await sender.api.patch(`/closet/${sender.pairs[0].id}`, { hasBox: false });
  await screen.findByText('This offer expired');
  expect(screen.getByText('One of its pairs was edited after it was sent.')).toBeOnTheScreen();
});

it('shows what a counter changed', async () => {
  await sendCounter(recipient, offer, recipient.pairs, sender.pairs, {
    cashCents: 4000,
    cashPayer: 'to',
  });
  await renderOfferDetail(sender, 'Received');
  expect(await screen.findByText('You add $40 (before: no cash)')).toBeOnTheScreen();
});

it('disables Accept offline', async () => {
  const device = await renderOfferDetail(recipient, 'Received');
  device.setOnline(false);
  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
});

it('opens offline from its row in the list', async () => {
  const device = await renderTradesSegment(recipient, 'Received');
  await screen.findByText('Their offer');
  device.setOnline(false);
  await pressControl(/You give .* and get/);
  expect(await screen.findByLabelText('You pay if accepted: $35.00')).toBeOnTheScreen();
});
