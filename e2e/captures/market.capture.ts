import { createAuthenticator, createTrader, createUniqueName } from '../../test/apiFixtures';
import { addPairToWishlist, createMutualMatch } from '../../test/feedFixtures';
import { addPastTrade, findUnusedShoe } from '../../test/marketFixtures';
import { SKUS } from '../../test/offerFixtures';
import { addPair } from '../../test/pairFixtures';
import { LONGEST_SHOE_NAME, submitUnlistedShoe } from '../../test/shoeFixtures';
import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { captureRequestStates, createTextCapturer } from '../support/captureStates';
import { expect, pressControl, test } from '../support/fixtures';

const captureWithText = createTextCapturer('market');

test('a traded shoe, its history and its owners', async ({ openApp }) => {
  const { viewer, theirPair } = await createMutualMatch(API_URL, {
    username: createUniqueName('the_sole_cafe'),
  });
  for (const cashCents of [1500, 2500, 0, 4500, 3000, 7000, 5500, 9000]) {
    await addPastTrade(API_URL, SKUS.darkMocha, { cashCents });
  }
  await addPastTrade(API_URL, SKUS.darkMocha, { sizeUS: 9, cashCents: 500_000 });
  const otherOwner = await createTrader(API_URL);
  await addPair(otherOwner, SKUS.darkMocha, {
    condition: 'used',
    willingness: 2,
    flawNote: 'Light creasing.',
  });
  for (const sizeUS of [9.5, ...Array(11).fill(10), 11, 11]) {
    await addPair(otherOwner, SKUS.darkMocha, { sizeUS });
  }

  const page = await openApp(viewer, `/app/shoes/${theirPair.shoeId}`);
  await expect(page.getByRole('img', { name: /^Value chart/ })).toBeVisible();
  await captureScreen(page, 'market-detail');
  await page.getByRole('img', { name: /^Value chart/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'market-detail-chart');
  await page.getByRole('button', { name: /^All trades/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'market-detail-scrolled');

  await captureRequestStates(page, /\/shoes\/.*\/trades/, 'market-history', () =>
    pressControl(page, /^All trades/),
  );
  await expect(page.getByText(/^A pair is valued/)).toBeAttached();
  await captureScreen(page, 'market-history');

  await pressControl(page, 'Back');
  await pressControl(page, /^See .*owners/);
  await captureWithText(page, 'Wants your pair', 'owners');
  await pressControl(page, 'US 10.5');
  await captureScreen(page, 'market-owners-sizes');
});

test('a shoe without trades or owners', async ({ openApp }) => {
  const member = await createTrader(API_URL);
  const shoe = await findUnusedShoe(member);
  const page = await openApp(member);
  await captureRequestStates(page, `${API_URL}/shoes/${shoe.id}`, 'market-detail', () =>
    page.goto(`/app/shoes/${shoe.id}`),
  );
  await captureWithText(page, 'No trades in this size yet', 'detail-empty');
  await captureRequestStates(page, /\/owners\?/, 'market-owners', () =>
    pressControl(page, 'See owners'),
  );
  await captureWithText(page, 'None in US 10.5 yet', 'owners-empty');

  await pressControl(page, 'Back');
  await page.context().setOffline(true);
  await captureWithText(page, /^Offline/, 'detail-offline');
});

test('size swap owners', async ({ openApp }) => {
  const [member, owner] = [await createTrader(API_URL), await createTrader(API_URL)];
  const myPair = await addPair(member, SKUS.militaryBlue);
  await addPair(owner, SKUS.militaryBlue, { sizeUS: 11 });
  await addPairToWishlist(owner, myPair);
  const page = await openApp(member, `/app/pairs/${myPair.id}`);
  await pressControl(page, /^Swap/);
  await pressControl(page, 'US 11', 'radio');
  await pressControl(page, 'See owners in US 11');
  await captureWithText(page, 'Wants your pair', 'size-swap');
});

test('the longest name, in review and then valued at $12,500', async ({ openApp }) => {
  const member = await createTrader(API_URL);
  const shoe = await submitUnlistedShoe(member, {
    brand: 'Jordan',
    name: LONGEST_SHOE_NAME,
    colourway: 'Coconut Milk/Fir/Metallic Gold/Pale Ivory',
    sizeCategory: 'women',
  });
  const path = `/app/shoes/${shoe.id}`;
  const reviewPage = await openApp(member, path);
  await reviewPage.getByText('Add to Wishlist').scrollIntoViewIfNeeded();
  await captureWithText(reviewPage, 'We’re reviewing this shoe', 'detail-pending');

  const authenticator = await createAuthenticator(API_URL);
  await authenticator.api.post(`/shoes/${shoe.id}/approve`, { estimatedValueCents: 1_250_000 });
  await addPair(await createTrader(API_URL), shoe.sku, { sizeUS: 12 });
  await addPair(member, SKUS.panda);
  const page = await openApp(member, path);
  await page.getByText('Available by size').scrollIntoViewIfNeeded();
  await captureWithText(page, '$12,500', 'detail-longest');
  await pressControl(page, /^See .*owner/);
  await captureWithText(page, 'Offer with $5,000 cash', 'owners-longest');
});
