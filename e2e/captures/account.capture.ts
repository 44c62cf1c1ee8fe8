import { acceptOffer, createTraderWithPairs, sendFirstPairOffer } from '../../test/offerFixtures';
import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { expect, openTab, pressControl, test } from '../support/fixtures';
import { addVirtualAuthenticator } from '../support/passkeys';

const createCollector = () => createTraderWithPairs(API_URL, ['DD1391-100']);

async function captureAfterPress(page, controlName, captureName) {
  await pressControl(page, controlName);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, captureName);
}

test('account settings', async ({ openApp }) => {
  const page = await openApp(await createCollector());
  await addVirtualAuthenticator(page);
  await captureAfterPress(page, 'Notifications', 'notifications-empty');
  await pressControl(page, 'Back');
  await openTab(page, 'Profile');
  await captureAfterPress(page, 'Account', 'account');

  for (const [controlName, captureName] of [
    ['Edit profile', 'account-profile'],
    [/^Shipping address/, 'account-address'],
    ['Notification settings', 'notifications-settings'],
    ['Delete account', 'account-delete'],
  ]) {
    await captureAfterPress(page, controlName, captureName);
    await pressControl(page, 'Back');
  }

  await captureAfterPress(page, 'Passkeys', 'account-passkeys-empty');
  await pressControl(page, 'Add a passkey');
  await captureAfterPress(page, 'Remove Passkey', 'account-passkey-removal');
});

test('notifications and a blocked deletion', async ({ openApp }) => {
  const [member, sender] = await Promise.all([createCollector(), createCollector()]);
  await sender.api.put(`/follows/${member.id}`);
  await member.api.post('/notifications/read', {});
  const page = await openApp(member);
  await openTab(page, 'Profile');
  await pressControl(page, 'Account');

  const offer = await sendFirstPairOffer(sender, member);
  await expect(page.getByLabel(/^Open notification/)).toBeVisible();
  await captureScreen(page, 'notifications-banner');

  await acceptOffer(member, offer);
  await captureAfterPress(page, 'Delete account', 'account-delete-blocked');
  await captureAfterPress(await openApp(member), /^Notifications, /, 'notifications-inbox');
});
