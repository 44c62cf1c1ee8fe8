import { createTraderWithPairs, sendFirstPairOffer, SKUS } from '../test/offerFixtures';
import { addPair } from '../test/pairFixtures';
import { advanceClock } from '../test/tradeFixtures';
import { API_URL } from './support/addresses';
import { expect, getVisibleText, pressControl, test } from './support/fixtures';
import { getMemberCard, openOfferBuilder, openTradesSegment } from './support/offerNavigation';
import { expectHeading } from './support/trades';

let sender, recipient;

test.beforeEach(async () => {
  sender = await createTraderWithPairs(API_URL, [SKUS.lostAndFound]);
  recipient = await createTraderWithPairs(API_URL, [SKUS.darkMocha]);
});

async function selectBothPairs(page) {
  await pressControl(page, /Lost and Found/, 'checkbox');
  await pressControl(page, /Dark Mocha/, 'checkbox');
}

test('check 2: an Untouchable pair is not selectable in the builder', async ({ openApp }) => {
  await addPair(recipient, SKUS.panda, { willingness: 3 });
  const page = await openOfferBuilder(openApp, sender, recipient);
  await expect(page.getByRole('checkbox', { name: /Dark Mocha/ })).toBeEnabled();
  await expect(page.getByRole('checkbox', { name: /Panda/ })).toHaveCount(0);
});

test('check 3: a counter with $40 replaces the original and is pending for its sender', async ({
  openApp,
}) => {
  const offer = await sendFirstPairOffer(sender, recipient);
  const senderPage = await openApp(sender, `/app/offers/${offer.id}`);
  const recipientPage = await openApp(recipient);
  await openTradesSegment(recipientPage, 'Received');
  await getMemberCard(recipientPage, sender).click();
  await pressControl(recipientPage, 'Counter');
  await pressControl(recipientPage, 'They add cash', 'radio');
  await recipientPage.getByLabel('Cash in dollars').fill('40');
  await pressControl(recipientPage, 'Send counter');
  await expect(getMemberCard(recipientPage, sender)).toContainText('They add $40');

  await expect(getVisibleText(senderPage, 'This offer was countered')).toBeVisible();
  await pressControl(senderPage, 'See the latest version');
  await expect(senderPage.getByLabel(/^Their counter · Pending/)).toBeVisible();
  await expect(senderPage.getByLabel('You pay if accepted: $75.00')).toBeVisible();
  await expect(senderPage.getByRole('button', { name: 'Accept', exact: true })).toBeEnabled();
});

test('check 5: accepting an offer expires another offer for the same pair', async ({ openApp }) => {
  const otherSender = await createTraderWithPairs(API_URL, [SKUS.panda]);
  const otherOffer = await sendFirstPairOffer(otherSender, recipient);
  const offer = await sendFirstPairOffer(sender, recipient);
  const otherPage = await openApp(otherSender, `/app/offers/${otherOffer.id}`);
  await expect(getVisibleText(otherPage, 'Waiting for an answer')).toBeVisible();

  const recipientPage = await openApp(recipient, `/app/offers/${offer.id}`);
  await pressControl(recipientPage, 'Accept');
  await pressControl(recipientPage, 'Accept and check out');
  await expect(recipientPage.getByRole('heading', { name: 'Checkout' })).toBeVisible();

  await expect(otherPage.getByRole('heading', { name: 'This offer expired' })).toBeVisible();
  await pressControl(otherPage, 'Back');
  await openTradesSegment(otherPage, 'History');
  await pressControl(otherPage, 'Closed offers', 'radio');
  await expect(getMemberCard(otherPage, recipient)).toContainText(
    'One of its pairs went into another trade.',
  );
});

test('check 11: offline, the builder disables Send with a note', async ({ openApp }) => {
  const page = await openOfferBuilder(openApp, sender, recipient);
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await pressControl(page, 'Back');
  await page.context().setOffline(true);
  await pressControl(page, 'Make offer');
  await selectBothPairs(page);
  const sendButton = page.getByRole('button', { name: 'Send offer' });
  await expect(sendButton).toBeDisabled();
  await expect(getVisibleText(page, 'You’re offline. Reconnect to send this offer.')).toBeVisible();

  await page.context().setOffline(false);
  await expect(sendButton).toBeEnabled();
});

test('a sent offer reaches the recipient’s open Trades tab', async ({ openApp }) => {
  const recipientPage = await openApp(recipient);
  await openTradesSegment(recipientPage, 'Received');
  const senderPage = await openOfferBuilder(openApp, sender, recipient);
  await selectBothPairs(senderPage);
  await pressControl(senderPage, 'Send offer');

  await expect(getMemberCard(senderPage, recipient)).toContainText('Pending');
  await expect(getMemberCard(recipientPage, sender)).toContainText('Your move');
  await expect(recipientPage.getByRole('tab', { name: 'Trades, 1 waiting for you' })).toBeVisible();
});

test('an open offer shows as expired after 72 hours', async ({ openApp }) => {
  const offer = await sendFirstPairOffer(sender, recipient);
  const page = await openApp(recipient, `/app/offers/${offer.id}`);
  await expectHeading(page, 'Your move');
  await advanceClock(API_URL, 72);
  await expectHeading(page, 'This offer expired');
});
