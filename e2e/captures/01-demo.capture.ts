// Named to run first: later captures advance the clock, which expires the demo offers.
import { signInMember } from '../../test/apiFixtures';
import { SKUS } from '../../test/offerFixtures';
import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { enableDevTools } from '../support/devTools';
import { expect, getVisibleText, openTab, pressControl, test } from '../support/fixtures';

const TEXT_BY_DEV_PANEL = {
  Logins: 'Start here',
  Mail: /^(To |No e-mail yet)/,
  Parcels: 'Undeliverable',
  Support: 'Send as an agent',
  Simulate: 'trade.updated',
};

function signInDemoAccount(accountName) {
  return signInMember(API_URL, `${accountName}@crosslace.test`);
}

async function captureLoadedScreen(page, text, name) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, name);
}

test('the main login’s tabs', async ({ openApp }) => {
  const page = await openApp(await signInDemoAccount('kicksbyjo'));
  await captureLoadedScreen(page, 'You both want this', 'demo-feed');
  await pressControl(page, 'Following', 'tab');
  await captureLoadedScreen(page, /^Added/, 'demo-following');
  await pressControl(page, 'Trending', 'tab');
  await captureLoadedScreen(page, /Most traded/, 'demo-trending');
  await openTab(page, 'Search');
  await captureLoadedScreen(page, 'Brand', 'demo-search');
  await openTab(page, 'Closet');
  await captureLoadedScreen(page, /^(Open t|T)o trade$/, 'demo-closet');
  await pressControl(page, /^Wishlist/, 'tab');
  await captureLoadedScreen(page, 'a pair of yours', 'demo-wishlist');
  await openTab(page, 'Trades');
  await pressControl(page, /^Received/, 'tab');
  await captureLoadedScreen(page, /^Received/, 'demo-offers');
  await pressControl(page, /^Active/, 'tab');
  await captureLoadedScreen(page, '@marcus_og', 'demo-trades');
  await openTab(page, 'Profile');
  await captureLoadedScreen(page, 'Followers', 'demo-account');
});

test('a shoe, its owners and an offer for it', async ({ openApp }) => {
  const member = await signInDemoAccount('kicksbyjo');
  const [shoe] = (await member.api.get(`/shoes?query=${SKUS.darkMocha}`)).items;
  const page = await openApp(member, `/app/shoes/${shoe.id}`);
  await captureLoadedScreen(page, 'Median of', 'demo-shoe');
  await pressControl(page, /^See .*owners/);
  await captureLoadedScreen(page, 'Wants your pair', 'demo-owners');
  await pressControl(page, 'Back');
  await pressControl(page, 'Back');
  await page
    .getByRole('button', { name: /^Offer (with|an)/ })
    .first()
    .click();
  await captureLoadedScreen(page, 'If accepted', 'demo-builder');
});

test('another collector’s profile', async ({ openApp }) => {
  const collector = await signInDemoAccount('tomlaces');
  const page = await openApp(await signInDemoAccount('kicksbyjo'), `/app/members/${collector.id}`);
  await captureLoadedScreen(page, 'Make offer', 'demo-profile');
});

test('both sides of a failed inspection', async ({ openApp }) => {
  const sender = await signInDemoAccount('solemara');
  const [trade] = (await sender.api.get('/trades?segment=active')).items;
  const path = `/app/trades/${trade.id}`;
  await captureLoadedScreen(await openApp(sender, path), 'Both outsoles', 'demo-failed');
  const page = await openApp(await signInDemoAccount('kicksbyjo'), path);
  await captureLoadedScreen(page, 'Refunded in full', 'demo-refunded');
});

test('the console', async ({ openApp }) => {
  const page = await openApp(await signInDemoAccount('authenticator'));
  await captureLoadedScreen(page, /To inspect/, 'demo-console');
});

test('the dev tools', async ({ openApp }) => {
  const page = await openApp(await signInDemoAccount('kicksbyjo'));
  await enableDevTools(page);
  await pressControl(page, 'Open dev tools');
  for (const [panelName, text] of Object.entries(TEXT_BY_DEV_PANEL)) {
    await pressControl(page, panelName, 'tab');
    await captureLoadedScreen(page, text, `dev-tools-${panelName.toLowerCase()}`);
  }
});
