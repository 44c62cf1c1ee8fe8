import { captureScreen } from './captureScreen';
import { expect, getVisibleText } from './fixtures';

const FULL_PAGE_HEIGHT = 1800;

/** Waits for `text`, then captures. */
export async function captureState(page, text, name) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}

/** Captures at another viewport height. The default shows all of a scrolling screen. */
export async function captureAtHeight(page, name, height = FULL_PAGE_HEIGHT) {
  const viewport = page.viewportSize();
  await page.setViewportSize({ ...viewport, height });
  await captureScreen(page, name);
  await page.setViewportSize(viewport);
}

/** Holds requests to `urlPattern`, and resolves to a function that fails them and later ones. */
export async function holdRequests(page, urlPattern) {
  let failRequests;
  const failure = new Promise(resolve => (failRequests = resolve));
  await page.route(urlPattern, route => failure.then(() => route.abort()));
  return failRequests;
}
