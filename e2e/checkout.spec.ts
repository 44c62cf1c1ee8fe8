import { createTraderWithPairs, sendFirstPairOffer, SKUS } from '../test/offerFixtures';
import {
  ACCEPTED_CARD_NUMBER,
  advanceClock,
  createTraderWithoutAddress,
  DECLINED_CARD_NUMBER,
  injectProviderFault,
  startTrade,
} from '../test/tradeFixtures';
import { API_URL } from './support/addresses';
import { expect, getVisibleText, pressControl, test } from './support/fixtures';
import {
  dropNextResponse,
  enterCard,
  expectHeading,
  openTrade,
  payWithCard,
} from './support/trades';

const SHIPPING_HEADLINE = 'Ship your pair to our centre';

async function openCheckout(openApp, options) {
  const trade = await startTrade(API_URL, { cashCents: 4000, ...options });
  const page = await openTrade(openApp, trade, trade.sender);
  await pressControl(page, /^Check out/);
  return page;
}

test('check 4: a declined card shows an error and the trade still awaits payment', async ({
  openApp,
}) => {
  const sender = await createTraderWithPairs(API_URL, [SKUS.darkMocha]);
  const accepter = await createTraderWithPairs(API_URL, [SKUS.panda]);
  const offer = await sendFirstPairOffer(sender, accepter, { cashCents: 4000, cashPayer: 'to' });
  const page = await openApp(accepter, `/app/offers/${offer.id}`);
  await pressControl(page, 'Accept');
  await pressControl(page, 'Accept and check out');
  await payWithCard(page, DECLINED_CARD_NUMBER);

  await expect(page.getByRole('alert')).toContainText('Your card was declined. Try another card.');
  const { items } = await accepter.api.get('/trades');
  expect(items).toMatchObject([{ status: 'awaiting_payment' }]);

  await payWithCard(page, ACCEPTED_CARD_NUMBER);
  await expectHeading(page, SHIPPING_HEADLINE);
  const download = page.waitForEvent('download');
  await pressControl(page, 'Open prepaid label');
  expect((await download).suggestedFilename()).toBe(`crosslace-label-${items[0].code}.pdf`);
});

test('the card number reaches the payment provider only', async ({ openApp }) => {
  const cardPattern = /(4242 ?){4}/;
  const page = await openCheckout(openApp);
  const requests = [];
  page.on('request', request => requests.push(request));
  await payWithCard(page, ACCEPTED_CARD_NUMBER);
  await expectHeading(page, SHIPPING_HEADLINE);

  const cardRequests = requests.filter(request => cardPattern.test(request.postData()));
  expect(cardRequests.map(request => request.url())).toEqual([
    expect.stringContaining('/dev/payments/'),
  ]);
});

test('a missing address is added without losing the typed card', async ({ openApp }) => {
  const page = await openCheckout(openApp, { sender: await createTraderWithoutAddress(API_URL) });
  await enterCard(page, ACCEPTED_CARD_NUMBER);
  await pressControl(page, 'Add shipping address');
  await page.getByLabel('Full name').fill('Jo Rivera');
  await page.getByLabel('Street address').fill('9 Birch Road');
  await page.getByLabel('City').fill('Salem');
  await page.getByLabel('State').fill('OR');
  await page.getByLabel('ZIP code').fill('97301');
  await pressControl(page, 'Save address');
  await pressControl(page, 'Pay $75.00');
  await expectHeading(page, SHIPPING_HEADLINE);
  await expect(getVisibleText(page, '9 Birch Road, Salem, OR 97301')).toBeVisible();
});

test('a processing charge says not to pay again, and opens the trade once it succeeds', async ({
  openApp,
}) => {
  const page = await openCheckout(openApp);
  await injectProviderFault(API_URL, 'capturePayment', 'timeout_after');
  await payWithCard(page, ACCEPTED_CARD_NUMBER);
  await expectHeading(page, 'We’re confirming your payment');
  await expect(getVisibleText(page, 'There’s no need to pay again')).toBeVisible();

  await advanceClock(API_URL, 1);
  await expectHeading(page, SHIPPING_HEADLINE);
});

test('a processing charge that is then declined asks for another card', async ({ openApp }) => {
  const page = await openCheckout(openApp);
  await injectProviderFault(API_URL, 'capturePayment', 'fail_before');
  await payWithCard(page, DECLINED_CARD_NUMBER);
  await expectHeading(page, 'We’re confirming your payment');

  await advanceClock(API_URL, 1);
  await expect(page.getByRole('alert')).toContainText('Your payment didn’t go through');
});

test('a payment whose response is lost still opens the paid trade', async ({ openApp }) => {
  const page = await openCheckout(openApp);
  await dropNextResponse(page, '**/pay');
  await payWithCard(page, ACCEPTED_CARD_NUMBER);
  await expectHeading(page, SHIPPING_HEADLINE);
});
