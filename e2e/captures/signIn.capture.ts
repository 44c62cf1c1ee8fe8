import { createUniqueName, readSignInCode } from '../../test/apiFixtures';
import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { expect, pressControl, test } from '../support/fixtures';

test('sign-in and profile setup', async ({ openApp }) => {
  const username = createUniqueName();
  const email = `${username}@example.com`;
  const page = await openApp();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await captureScreen(page, 'sign-in-welcome');

  await page.route(`${API_URL}/auth/code`, route => route.abort(), { times: 1 });
  await page.getByLabel('E-mail address').fill(email);
  await pressControl(page, 'Email me a code');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-unreachable');

  await pressControl(page, 'Try again');
  await page.getByLabel('Sign-in code').fill('000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-code');

  await page.getByLabel('Sign-in code').fill(await readSignInCode(API_URL, email));
  await page.getByLabel('Username').fill(username);
  await pressControl(page, /^Shoe size/);
  await captureScreen(page, 'sign-in-size-sheet');

  await pressControl(page, 'US 10.5', 'radio');
  await expect(page.getByText('Available')).toBeVisible();
  await captureScreen(page, 'sign-in-profile-setup');
});
