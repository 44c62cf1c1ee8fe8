import { screen } from '@testing-library/react-native';
import {
  createTraderWithPairs,
  sendFirstPairOffer,
  sendOffer,
  SKUS,
} from '../../../../test/offerFixtures';
import { addPair } from '../../../../test/pairFixtures';
import { API_URL, enterText, pressControl } from '../../../../test/renderApp';
import { renderOfferDetail } from '../../../../test/renderTrades';

let me, sender;

beforeEach(async () => {
  me = await createTraderWithPairs(API_URL, [SKUS.lostAndFound, SKUS.samba]);
  sender = await createTraderWithPairs(API_URL, [SKUS.darkMocha]);
});

async function renderCounterBuilder() {
  await renderOfferDetail(me, 'Received');
  await pressControl('Counter');
  await screen.findByText(`Counter to @${sender.username}`);
}

describe('with a one-for-one offer', () => {
  beforeEach(() => sendFirstPairOffer(sender, me));

  it('does not send an unchanged counter', async () => {
    await renderCounterBuilder();
    expect(screen.getByRole('button', { name: 'Send counter' })).toBeDisabled();
  });

  it('includes my cash and the extra pair’s fee in my total', async () => {
    await renderCounterBuilder();
    await pressControl(/Samba/, 'checkbox');
    await enterText('Cash in dollars', '40');
    expect(
      await screen.findByText('If accepted you pay $85: $40 cash and a $45 fee.'),
    ).toBeOnTheScreen();
  });

  it('evens the trade in one tap and sends that cash', async () => {
    await renderCounterBuilder();
    await pressControl(/^Even it/);
    await screen.findByText('Even trade');
    await pressControl('Send counter');
    await screen.findByRole('tab', { name: 'Sent', selected: true });
    const [{ fromItems, toItems, cashCents, cashPayer }] = (
      await me.api.get('/offers?segment=sent')
    ).items;
    const myCashCents = cashPayer === 'from' ? cashCents : -cashCents;
    const imbalanceCents =
      fromItems[0].estimatedValueCents + myCashCents - toItems[0].estimatedValueCents;
    expect(Math.abs(imbalanceCents)).toBeLessThan(100);
  });

  it('asks for an amount when a payer is chosen without one', async () => {
    await renderCounterBuilder();
    await pressControl(/Samba/, 'checkbox');
    await pressControl('They add cash', 'radio');
    await pressControl('Send counter');
    expect(await screen.findByText('Enter an amount, or choose No cash.')).toBeOnTheScreen();
  });

  it('pre-selects a pair that is not on the Closet’s first page', async () => {
    await Promise.all(Array.from({ length: 41 }, () => addPair(sender, SKUS.panda)));
    await renderCounterBuilder();
    expect(await screen.findByRole('checkbox', { name: /Dark Mocha/ })).toBeChecked();
  });

  it('searches one Closet and leaves the other alone', async () => {
    await renderCounterBuilder();
    await pressControl('Search their Closet');
    await enterText('Search their Closet', 'samba');
    expect(await screen.findByText(/^No tradable pair matches/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Lost and Found/ })).toBeChecked();
  });

  it('shows a pair’s flaw note', async () => {
    await addPair(sender, SKUS.panda, { flawNote: 'Torn box lid' });
    await renderCounterBuilder();
    await pressControl(/^Photos and details of .*Panda/);
    expect(await screen.findByText('Torn box lid')).toBeOnTheScreen();
  });

  it('keeps the draft when the server refuses it', async () => {
    const pair = await addPair(sender, SKUS.panda);
    await renderCounterBuilder();
    await pressControl(/Panda/, 'checkbox');
    await sender.api.patch(`/closet/${pair.id}`, { willingness: 3 });
    await pressControl('Send counter');
    expect(await screen.findByText(/Panda .* is marked Untouchable/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Panda/ })).toBeChecked();
  });

  it('asks before discarding a change', async () => {
    await renderCounterBuilder();
    await enterText('Cash in dollars', '40');
    await pressControl('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('shows the offer’s pairs offline, with Send disabled', async () => {
    const device = await renderOfferDetail(me, 'Received');
    device.setOnline(false);
    await pressControl('Counter');
    await enterText('Cash in dollars', '40');
    expect(await screen.findByRole('checkbox', { name: /Dark Mocha/ })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Send counter' })).toBeDisabled();
  });
});

it('disables a sixth pair on a side', async () => {
  const pairs = await Promise.all(Array.from({ length: 5 }, () => addPair(sender, SKUS.panda)));
  await sendOffer(sender, me, pairs, [me.pairs[0]]);
  await renderCounterBuilder();
  expect(await screen.findByRole('checkbox', { name: /Dark Mocha/ })).toBeDisabled();
});
