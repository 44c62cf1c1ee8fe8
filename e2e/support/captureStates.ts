import { captureScreen } from './captureScreen';
import { expect, getVisibleText, pressControl } from './fixtures';

/** Returns `captureWithText(page, text, name)`, which waits for `text` and saves `<prefix>-<name>`. */
export function createTextCapturer(prefix) {
  return async (page, text, name) => {
    await expect(getVisibleText(page, text).first()).toBeVisible();
    await captureScreen(page, `${prefix}-${name}`);
  };
}

/** Holds requests to `urlPattern`, and resolves to a function that fails them and later ones. */
export async function holdRequests(page, urlPattern) {
  let failRequests;
  const failure = new Promise(resolve => (failRequests = resolve));
  await page.route(urlPattern, route => failure.then(() => route.abort()));
  return failRequests;
}

/**
 * Saves `<name>-loading` and `<name>-error` for the screen that `openScreen` opens, by holding and
 * then failing the requests that match `url`. It ends with a successful retry.
 */
export async function captureRequestStates(page, url, name, openScreen) {
  const failRequests = await holdRequests(page, url);
  await openScreen();
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  failRequests();
  await expect(getVisibleText(page, 'That didn’t load')).toBeVisible();
  await captureScreen(page, `${name}-error`);
  await page.unroute(url);
  await pressControl(page, 'Try again');
}
