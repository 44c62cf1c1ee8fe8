import { createTrader, createUniqueName } from '../../test/apiFixtures';
import { addPairToWishlist, createMutualMatch } from '../../test/feedFixtures';
import { addPastTrade, findUnusedShoe } from '../../test/marketFixtures';
import { SKUS } from '../../test/offerFixtures';
import { addPair } from '../../test/pairFixtures';
import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, pressControl, test } from '../support/fixtures';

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
  await page.getByRole('button', { name: /^All trades/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'market-detail-scrolled');

  await pressControl(page, /^All trades/);
  await expect(page.getByText(/^A pair is valued/)).toBeAttached();
  await captureScreen(page, 'market-history');

  await pressControl(page, 'Back');
  await pressControl(page, 'See owners');
  await expect(getVisibleText(page, 'Wants your pair').first()).toBeVisible();
  await captureScreen(page, 'market-owners');
  await pressControl(page, 'US 10.5');
  await captureScreen(page, 'market-owners-sizes');
});

test('a shoe without trades or owners', async ({ openApp }) => {
  const member = await createTrader(API_URL);
  const shoe = await findUnusedShoe(member);
  const page = await openApp(member);
  let failRequests;
  const failure = new Promise(resolve => (failRequests = resolve));
  await page.route(`${API_URL}/shoes/${shoe.id}`, route => failure.then(() => route.abort()));
  await page.goto(`/app/shoes/${shoe.id}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'market-detail-loading');
  failRequests();
  await expect(getVisibleText(page, 'That didn’t load')).toBeVisible();
  await captureScreen(page, 'market-detail-error');

  await page.unrouteAll();
  await pressControl(page, 'Try again');
  await expect(getVisibleText(page, 'No trades in this size yet')).toBeVisible();
  await captureScreen(page, 'market-detail-empty');
  await pressControl(page, 'See owners');
  await expect(getVisibleText(page, 'None in US 10.5 yet')).toBeVisible();
  await captureScreen(page, 'market-owners-empty');

  await pressControl(page, 'Back');
  await page.context().setOffline(true);
  await expect(getVisibleText(page, /^Offline/)).toBeVisible();
  await captureScreen(page, 'market-detail-offline');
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
  await expect(getVisibleText(page, 'Wants your pair').first()).toBeVisible();
  await captureScreen(page, 'market-size-swap');
});
