import { pressControl } from './fixtures';

/** `openApp` hides the dev tools' tab. */
export async function enableDevTools(page) {
  await page.evaluate(() => localStorage.removeItem('crosslace-hide-dev-tools'));
  await page.reload();
}

export async function openDevPanel(page, panelName) {
  await pressControl(page, 'Open dev tools');
  await pressControl(page, panelName, 'tab');
}
