import { createTrader, createUniqueName, readSignInCode } from '../test/apiFixtures';
import { startTrade } from '../test/tradeFixtures';
import { API_URL } from './support/addresses';
import { openUsedPairForm } from './support/closet';
import { enableDevTools, openDevPanel } from './support/devTools';
import { expect, getVisibleText, openTab, pressControl, test } from './support/fixtures';
import { expectHeading } from './support/trades';

async function openAppAtPanel(openApp, panelName, member, path) {
  const page = await openApp(member, path);
  await enableDevTools(page);
  await openDevPanel(page, panelName);
  return page;
}

test('Logins switches between a demo collector and the authenticator', async ({ openApp }) => {
  const page = await openAppAtPanel(openApp, 'Logins');
  await pressControl(page, /^@kicksbyjo/);
  await openTab(page, 'Profile');
  await expect(getVisibleText(page, /^@kicksbyjo$/)).toBeVisible();

  await openDevPanel(page, 'Logins');
  await pressControl(page, /^authenticator@/);

  await expect(getVisibleText(page, /To inspect/).first()).toBeVisible();
});

test('Mail shows a sign-in code', async ({ openApp, request }) => {
  const email = `${createUniqueName()}@example.com`;
  await request.post(`${API_URL}/auth/code`, { data: { email } });

  const page = await openAppAtPanel(openApp, 'Mail');

  await expect(getVisibleText(page, await readSignInCode(API_URL, email)).first()).toBeVisible();
});

test('Parcels reports a carrier scan', async ({ openApp }) => {
  const trade = await startTrade(API_URL, { status: 'awaiting_shipment' });
  const { trackingNumber } = (await trade.readTrade()).inboundParcel;
  const page = await openAppAtPanel(openApp, 'Parcels', trade.sender, `/app/trades/${trade.id}`);

  await pressControl(page.getByLabel(`Parcel ${trackingNumber}`), 'In transit');
  await pressControl(page, 'Close dev tools');

  await expectHeading(page, 'Your pair is on its way to our centre');
});

test('Support replies as an agent', async ({ openApp }) => {
  const { id, sender } = await startTrade(API_URL);
  await sender.api.post(`/trades/${id}/support/messages`, { text: 'Where is my label?' });
  const page = await openAppAtPanel(openApp, 'Support', sender, `/app/support/${id}`);

  await page
    .getByLabel(/^Reply to/)
    .first()
    .fill('It appears once you pay.');
  await page.getByRole('button', { name: 'Send as an agent' }).first().click();
  await pressControl(page, 'Close dev tools');

  await expect(getVisibleText(page, /^It appears once you pay/)).toBeVisible();
});

test('Simulate advances the clock past a payment deadline', async ({ openApp }) => {
  const trade = await startTrade(API_URL);
  const page = await openAppAtPanel(openApp, 'Simulate', trade.sender, `/app/trades/${trade.id}`);

  await pressControl(page, '25 hours');
  await expect(getVisibleText(page, /^Done$/)).toBeVisible();
  await pressControl(page, 'Close dev tools');

  await expectHeading(page, /^This trade is off/);
});

test('Simulate delays a refund', async ({ openApp }) => {
  const trade = await startTrade(API_URL, { status: 'received' });
  const page = await openAppAtPanel(openApp, 'Simulate', trade.sender, `/app/trades/${trade.id}`);
  await pressControl(page, 'Refund is delayed');
  await expect(getVisibleText(page, /^Done$/)).toBeVisible();
  await pressControl(page, 'Close dev tools');

  await trade.failSide(trade.accepter);
  await trade.devApi.delete('/provider-faults');

  await expect(getVisibleText(page, 'Refund pending').first()).toBeVisible();
});

test('Simulate takes the device offline', async ({ openApp }) => {
  const page = await openAppAtPanel(openApp, 'Simulate', await createTrader(API_URL));
  await expect(page.getByText('For you')).toBeAttached();

  await pressControl(page, 'Offline', 'checkbox');
  await pressControl(page, 'Close dev tools');

  await expect(getVisibleText(page, /offline/i).first()).toBeVisible();
});

test('Simulate denies photo access', async ({ openApp }) => {
  const page = await openAppAtPanel(openApp, 'Simulate', await createTrader(API_URL));
  await pressControl(page, 'Deny camera and photos', 'checkbox');
  await pressControl(page, 'Close dev tools');

  await openUsedPairForm(page);
  await pressControl(page, 'Choose photos');

  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('Simulate replays a notification over the socket', async ({ openApp }) => {
  const [member, follower] = [await createTrader(API_URL), await createTrader(API_URL)];
  await follower.api.put(`/follows/${member.id}`);
  const page = await openAppAtPanel(openApp, 'Simulate', member);
  await expect(page.getByLabel('Notifications, 1 unread')).toBeAttached();

  await pressControl(page, 'notification.created');

  await expect(page.getByLabel(/^Open notification/)).toBeVisible();
});
