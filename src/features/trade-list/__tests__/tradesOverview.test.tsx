import { screen } from '@testing-library/react-native';
import {
  acceptOffer,
  createTraderWithPairs,
  sendFirstPairOffer,
  sendOffer,
  SKUS,
} from '../../../../test/offerFixtures';
import { API_URL, pressControl } from '../../../../test/renderApp';
import { renderTradesSegment } from '../../../../test/renderTrades';

let me, sender, offer;

beforeEach(async () => {
  me = await createTraderWithPairs(API_URL, [SKUS.lostAndFound, SKUS.samba]);
  sender = await createTraderWithPairs(API_URL, [SKUS.darkMocha, SKUS.panda]);
  offer = await sendFirstPairOffer(sender, me, { cashCents: 4000, cashPayer: 'to' });
});

it('counts offers and trades that need me on the tab', async () => {
  await acceptOffer(me, offer);
  await sendOffer(sender, me, [sender.pairs[1]], [me.pairs[1]]);
  await renderTradesSegment(me, 'Received');
  expect(await screen.findByRole('tab', { name: 'Trades, 2 waiting for you' })).toBeOnTheScreen();
});

it('words an offer’s cash from the viewer’s side', async () => {
  await renderTradesSegment(sender, 'Sent');
  expect(await screen.findByText('They add $40')).toBeOnTheScreen();
});

it('lists an accepted offer under Active without a refresh', async () => {
  await renderTradesSegment(me, 'Active');
  await screen.findByText('No trades under way');
  await acceptOffer(me, offer);
  expect(
    await screen.findByRole('button', { name: /Payment due .* You add \$40/ }),
  ).toBeOnTheScreen();
});

it('keeps a declined offer in History', async () => {
  await me.api.post(`/offers/${offer.id}/decline`);
  await renderTradesSegment(sender, 'History');
  await pressControl('Closed offers', 'radio');
  expect(await screen.findByText('Declined')).toBeOnTheScreen();
});
