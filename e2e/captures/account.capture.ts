import { createTrader, createUniqueName } from '../../test/apiFixtures';
import { PHOTO_PATH } from '../../test/pairFixtures';
import { startTrade } from '../../test/tradeFixtures';
import { API_URL } from '../support/addresses';
import { captureRequestStates, createTextCapturer } from '../support/captureStates';
import { choosePhotos } from '../support/closet';
import { openTab, pressControl, test } from '../support/fixtures';
import { addVirtualAuthenticator } from '../support/passkeys';
import { denyPermissions } from '../support/permissions';

const captureWithText = createTextCapturer('account');

async function openAccount(openApp, member) {
  const page = await openApp(
    member ?? (await createTrader(API_URL, { username: createUniqueName('heat_archives') })),
  );
  await openTab(page, 'Profile');
  await pressControl(page, 'Account');
  return page;
}

test('the account menu and sign-out', async ({ openApp }) => {
  const page = await openAccount(openApp);
  await captureWithText(page, 'Shipping address', 'menu');
  await pressControl(page, 'Sign out');
  await captureWithText(page, 'Sign out?', 'sign-out');
  await pressControl(page, 'Not now');
  await pressControl(page, /^Sign out everywhere/);
  await page.context().setOffline(true);
  await captureWithText(page, 'Reconnect to continue', 'sign-out-everywhere-offline');
});

test('the profile form', async ({ openApp }) => {
  const { username } = await createTrader(API_URL);
  const page = await openAccount(openApp);
  await pressControl(page, 'Edit profile');
  await captureWithText(page, 'Favourite brands', 'profile');
  await choosePhotos(page, [PHOTO_PATH], 'Add a photo');
  await captureWithText(page, 'Remove photo', 'profile-photo');
  await denyPermissions(page);
  await pressControl(page, 'Change photo');
  await page.getByLabel('Username').fill(username);
  await captureWithText(page, 'That username is taken', 'profile-refusals');
  await pressControl(page, 'Back');
  await captureWithText(page, 'Discard your changes?', 'profile-discard');
});

test('the address form', async ({ openApp }) => {
  const page = await openAccount(openApp);
  await pressControl(page, /^Shipping address/);
  await captureWithText(page, 'Full name', 'address');
  await page.getByLabel('State').fill('Oregon');
  await page.getByLabel('ZIP code').fill('972');
  await page.getByLabel('Full name').fill('Jo Rivera-Castellanos');
  await pressControl(page, 'Save address');
  await captureWithText(page, 'Use two letters', 'address-invalid');
  await page.context().setOffline(true);
  await captureWithText(page, 'Reconnect to save', 'address-offline');
});

test('passkeys', async ({ openApp }) => {
  const page = await openAccount(openApp);
  await addVirtualAuthenticator(page);
  await captureRequestStates(page, `${API_URL}/account/passkeys`, 'account-passkeys', () =>
    pressControl(page, 'Passkeys'),
  );
  await captureWithText(page, 'Skip the e-mail code', 'passkeys-empty');
  await pressControl(page, 'Add a passkey');
  await captureWithText(page, /^Added /, 'passkeys');
  await pressControl(page, 'Remove Passkey');
  await captureWithText(page, 'Remove this passkey?', 'passkey-removal');
});

test('account deletion', async ({ openApp }) => {
  const page = await openAccount(openApp);
  await captureRequestStates(page, `${API_URL}/account/deletion-blockers`, 'account-delete', () =>
    pressControl(page, 'Delete account'),
  );
  await captureWithText(page, 'What we remove', 'delete');
  await pressControl(page, 'Delete my account');
  await captureWithText(page, 'Delete your account?', 'delete-confirmation');
  await pressControl(page, 'Delete for good');
  await captureWithText(page, 'Your account has been deleted', 'deleted');

  const traderPage = await openAccount(openApp, (await startTrade(API_URL)).sender);
  await pressControl(traderPage, 'Delete account');
  await captureWithText(traderPage, 'Finish 1 trade first', 'delete-blocked');
});
