import { screen } from '@testing-library/react-native';
import { createTrader } from '../../../../test/apiFixtures';
import { openCloset, PANDA_SKU } from '../../../../test/closetApp';
import { addReturnedPair, requestPair } from '../../../../test/closetFixtures';
import { addPair, uploadPhoto } from '../../../../test/pairFixtures';
import { API_URL, enterText, pressControl } from '../../../../test/renderApp';
import { FAIL_NOTE } from '../../../../test/tradeFixtures';

let member;
let pair;

beforeEach(async () => {
  member = await createTrader(API_URL);
  pair = await addPair(member, PANDA_SKU);
});

const readPair = () => member.api.get(`/closet/${pair.id}`);

async function openPair() {
  await openCloset(member);
  await pressControl(/Panda · US 10.5/);
}

it('saves a willingness in one press', async () => {
  await openPair();
  await screen.findByRole('radio', { name: 'Maybe', disabled: false });
  await pressControl('Maybe', 'radio');
  await screen.findByText('Pair saved');
  expect((await readPair()).willingness).toBe(2);
});

it('shows the demand for the pair’s size', async () => {
  await (await createTrader(API_URL)).api.put(`/wishlist/${pair.shoeId}`, { sizes: [pair.sizeUS] });
  await openPair();
  expect(await screen.findByText(/^\d+ collectors? wants? this size/)).toBeOnTheScreen();
});

it('makes another photo the cover', async () => {
  const photoUrls = [await uploadPhoto(member), await uploadPhoto(member)];
  await member.api.patch(`/closet/${pair.id}`, { photoUrls });
  await openPair();
  await pressControl('Edit pair');
  await pressControl('Photo 2');
  await pressControl('Make it the cover');
  await pressControl('Save changes');
  await screen.findByText('Pair saved');
  expect((await readPair()).coverUrl).toBe(photoUrls[1]);
});

it('returns to the pair after saving an edit', async () => {
  await openPair();
  await pressControl('Edit pair');
  await enterText('Flaws (optional)', 'Torn lid');
  await pressControl('Save changes');
  await screen.findByText('Your pair');
  expect(screen.getByText('Torn lid')).toBeOnTheScreen();
});

it('asks before it discards an edit', async () => {
  await openPair();
  await pressControl('Edit pair');
  await enterText('Flaws (optional)', 'Torn lid');
  await pressControl('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('deletes a pair and returns to the Closet', async () => {
  await openPair();
  await pressControl('Delete pair');
  await pressControl('Delete');
  expect(await screen.findByText('Start with one pair')).toBeOnTheScreen();
});

it('shows why a pair came back and confirms its listing from the form', async () => {
  pair = await addReturnedPair(API_URL, member, PANDA_SKU, 'defect');
  await openCloset(member);
  await pressControl(/Came back/);
  await screen.findByText(FAIL_NOTE);
  await pressControl('Correct the listing');
  await screen.findByLabelText('Flaws (optional)');
  await pressControl('Confirm it as listed');
  await screen.findByText(/Listing confirmed/);
  expect((await readPair()).isOfferable).toBe(true);
});

describe('with a pending offer', () => {
  let sender;

  beforeEach(async () => {
    sender = await createTrader(API_URL);
    await requestPair(sender, pair);
    await openPair();
    await screen.findByText(`Offer from @${sender.username}`);
  });

  it('warns before an edit expires the offer', async () => {
    await pressControl('Edit pair');
    await pressControl('No box', 'radio');
    await pressControl('Save changes');
    await screen.findByText('This ends 1 offer');
    expect((await readPair()).hasBox).toBe(true);

    await pressControl('Save anyway');
    await screen.findByText('Pair saved');
    expect(await readPair()).toMatchObject({ hasBox: false, pendingOffers: [] });
  });

  it('warns before Untouchable expires the offer', async () => {
    await pressControl('Untouchable', 'radio');
    expect(await screen.findByText('This ends 1 offer')).toBeOnTheScreen();
  });

  it('blocks a delete', async () => {
    await pressControl('Delete pair');
    expect(await screen.findByText('This pair is in an offer')).toBeOnTheScreen();
  });
});
