import { expect, pressControl } from './fixtures';

export async function openTrade(openApp, trade, trader) {
  const page = await openApp(trader, `/app/trades/${trade.id}`);
  await expectHeading(page, `Trade ${trade.code}`);
  return page;
}

export function expectHeading(page, name) {
  return expect(page.getByRole('heading', { name })).toBeVisible();
}

export async function enterCard(page, cardNumber) {
  await page.getByLabel('Card number').fill(cardNumber);
  await page.getByLabel('Expiry').fill('1249');
  await page.getByLabel('Security code').fill('123');
}

export async function payWithCard(page, cardNumber) {
  await enterCard(page, cardNumber);
  await pressControl(page, /^Pay \$/);
}

/** The server handles the next POST to `urlPattern`, but the app sees a network error. */
export function dropNextResponse(page, urlPattern) {
  let hasDropped = false;
  return page.route(urlPattern, async route => {
    if (hasDropped || route.request().method() !== 'POST') {
      return route.fallback();
    }
    hasDropped = true;
    await route.fetch();
    return route.abort();
  });
}
