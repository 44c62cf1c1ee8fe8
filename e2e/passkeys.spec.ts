import { createTrader } from '../test/apiFixtures';
import { API_URL } from './support/addresses';
import { expect, getVisibleText, openTab, pressControl, test } from './support/fixtures';
import { addVirtualAuthenticator } from './support/passkeys';

test('a member who adds a passkey can sign in with it', async ({ openApp }) => {
  const member = await createTrader(API_URL);
  const page = await openApp(member);
  await addVirtualAuthenticator(page);
  await openTab(page, 'Profile');
  await pressControl(page, 'Account');
  await pressControl(page, 'Passkeys');
  await pressControl(page, 'Add a passkey');
  await expect(page.getByText('Passkey added')).toBeVisible();

  await pressControl(page, 'Back');
  await pressControl(page, 'Sign out');
  await pressControl(page, 'Sign out of this phone');
  await pressControl(page, 'Sign in with a passkey');

  await openTab(page, 'Profile');
  await expect(getVisibleText(page, `@${member.username}`)).toBeVisible();
});
