import { test as baseTest, expect } from '@playwright/test';
import { PREVIEW_URL } from './addresses';
import { recordMediaQueries } from './colourScheme';
import { toPagePoints } from './textScale';

const SAFE_AREA_INSETS = { top: toPagePoints(44), bottom: toPagePoints(24) };

function createStorageState(member) {
  const localStorage = [{ name: 'crosslace-hide-dev-tools', value: 'true' }];
  if (member) {
    localStorage.push({
      name: 'crosslace-session',
      value: JSON.stringify({ token: member.token, userId: member.id }),
    });
  }
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}

export const test = baseTest.extend({
  /** `openApp(member?, path?)` opens the app as a separate phone. An uncaught error fails the test. */
  async openApp({ browser }, provideFixture) {
    const contexts = [];
    const pageErrors = [];
    await provideFixture(async (member, path = '/') => {
      const context = await browser.newContext({
        storageState: createStorageState(member),
        reducedMotion: 'reduce',
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error));
      const devToolsSession = await context.newCDPSession(page);
      await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', {
        insets: SAFE_AREA_INSETS,
      });
      await recordMediaQueries(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

export function pressControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole('tablist', { name: 'Main' }).getByRole('tab', { name }).click();
}

/** Screens lower in the stack stay in the DOM, so this matches visible text only. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}
