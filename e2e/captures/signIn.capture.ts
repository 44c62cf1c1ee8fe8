import { createUniqueName, readSignInCode } from '../../test/apiFixtures';
import { API_URL } from '../support/addresses';
import { createTextCapturer } from '../support/captureStates';
import { pressControl, test } from '../support/fixtures';

const captureWithText = createTextCapturer('sign-in');

test('Welcome', async ({ openApp }) => {
  const page = await openApp();
  await captureWithText(page, 'Email me a code', 'welcome');
  await page.getByLabel('E-mail address').fill('jo@example');
  await pressControl(page, 'Email me a code');
  await captureWithText(page, 'Enter an e-mail address', 'invalid-email');

  await page.route(`${API_URL}/auth/code`, route => route.abort());
  await page.getByLabel('E-mail address').fill('jo@example.com');
  await pressControl(page, 'Email me a code');
  await captureWithText(page, 'We couldn’t reach', 'unreachable');
  await page.getByLabel('E-mail address').clear();
  await page.context().setOffline(true);
  await captureWithText(page, 'Reconnect to sign in', 'offline');
});

test('the code and profile setup', async ({ openApp }) => {
  const username = createUniqueName('heat_archives');
  const email = `${username}@example.com`;
  const page = await openApp();
  await page.getByLabel('E-mail address').fill(email);
  await pressControl(page, 'Email me a code');
  await captureWithText(page, 'Check your inbox', 'code');
  await page.getByLabel('Sign-in code').fill('000000');
  await captureWithText(page, 'That code isn’t right', 'wrong-code');
  await pressControl(page, 'Send a new code');
  await captureWithText(page, 'We sent you a new code', 'new-code');

  await page.getByLabel('Sign-in code').fill(await readSignInCode(API_URL, email));
  await pressControl(page, 'Continue');
  await captureWithText(page, 'Choose your shoe size.', 'profile-invalid');
  await page.getByLabel('Username').fill(username);
  await pressControl(page, /^Shoe size/);
  await captureWithText(page, '10.5', 'size-sheet');
  await pressControl(page, 'US 10.5', 'radio');
  await pressControl(page, 'Jordan', 'checkbox');
  await captureWithText(page, 'Available', 'profile-setup');
  await pressControl(page, 'Continue');
  await captureWithText(page, 'Brand new?', 'first-pair');
});
