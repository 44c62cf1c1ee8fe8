import { createTrader } from '../../test/apiFixtures';
import {
  acceptOffer,
  createTraderWithPairs,
  sendFirstPairOffer,
  SKUS,
} from '../../test/offerFixtures';
import { addPair, findShoe } from '../../test/pairFixtures';
import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { captureRequestStates, createTextCapturer } from '../support/captureStates';
import { expect, pressControl, test } from '../support/fixtures';

const captureWithText = createTextCapturer('notifications');

test('an empty inbox and the settings', async ({ openApp }) => {
  const page = await openApp(await createTrader(API_URL));
  await captureRequestStates(page, `${API_URL}/notifications`, 'notifications', () =>
    pressControl(page, 'Notifications'),
  );
  await captureWithText(page, 'Nothing yet', 'empty');

  await captureRequestStates(page, /\/notification-settings$/, 'notifications-settings', () =>
    pressControl(page, 'Notification settings'),
  );
  await pressControl(page, /^Followers/, 'switch');
  await captureScreen(page, 'notifications-settings');
  await page.context().setOffline(true);
  await captureWithText(page, 'Reconnect to change these', 'settings-offline');
});

test('the banner and an inbox with every category', async ({ openApp }) => {
  const member = await createTraderWithPairs(API_URL, [SKUS.lostAndFound]);
  const sender = await createTraderWithPairs(API_URL, [SKUS.darkMocha], 'grail_hunters');
  await sender.api.put(`/follows/${member.id}`);
  await member.api.put(`/wishlist/${(await findShoe(member, SKUS.zebra)).id}`, { sizes: [10.5] });
  await addPair(sender, SKUS.zebra);
  await member.api.post('/notifications/read', {});
  const page = await openApp(member);
  await expect(page.getByText('On your Wishlist').first()).toBeVisible();

  const offer = await sendFirstPairOffer(sender, member, { cashCents: 500_000, cashPayer: 'from' });
  await expect(page.getByLabel(/^Open notification/)).toBeVisible();
  await captureScreen(page, 'notifications-banner');

  await acceptOffer(member, offer);
  await pressControl(page, /^Notifications, /);
  await expect(page.getByLabel(/^Open notification/)).toBeHidden();
  await captureWithText(page, 'Mark all read', 'inbox');
});
