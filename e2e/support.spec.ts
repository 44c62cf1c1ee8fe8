import { startTrade } from '../test/tradeFixtures';
import { API_URL } from './support/addresses';
import { expect, getVisibleText, pressControl, test } from './support/fixtures';
import { dropNextResponse, expectHeading } from './support/trades';

const QUESTION = 'Where is my label?';

let trade;

test.beforeEach(async () => {
  trade = await startTrade(API_URL);
});

async function openEmptyConversation(openApp) {
  const page = await openApp(trade.sender, `/app/support/${trade.id}`);
  await expectHeading(page, 'How can we help?');
  await expect(getVisibleText(page, `Trade ${trade.code}`)).toBeVisible();
  await page.getByRole('textbox', { name: 'Message' }).fill(QUESTION);
  return page;
}

test('a failed message survives a restart and can be sent again', async ({ openApp }) => {
  const page = await openEmptyConversation(openApp);
  await page.route('**/support/messages', route => route.abort());
  await pressControl(page, 'Send');
  await expect(getVisibleText(page, 'Not sent.')).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await pressControl(page, 'Send again');
  await expect(getVisibleText(page, /^You · /)).toBeVisible();
  await expect(getVisibleText(page, QUESTION)).toHaveCount(1);
});

test('a message whose response is lost shows once, as sent', async ({ openApp }) => {
  const page = await openEmptyConversation(openApp);
  await dropNextResponse(page, '**/support/messages');
  await pressControl(page, 'Send');
  await expect(getVisibleText(page, /^You · /)).toBeVisible();
  await expect(getVisibleText(page, QUESTION)).toHaveCount(1);
});

test('a retry after a lost response stores the message once', async ({ openApp }) => {
  const page = await openEmptyConversation(openApp);
  await page.route('**/support/messages', route =>
    route.request().method() === 'GET' ? route.abort() : route.fallback(),
  );
  await dropNextResponse(page, '**/support/messages');
  await pressControl(page, 'Send');
  await pressControl(page, 'Send again');
  await expect(getVisibleText(page, /Sending…|Not sent/)).toHaveCount(0);

  const { items } = await trade.sender.api.get(`/trades/${trade.id}/support/messages`);
  expect(items).toMatchObject([{ text: QUESTION }]);
  await expect(getVisibleText(page, QUESTION)).toHaveCount(1);
});

test('scrolling up loads earlier pages of the conversation', async ({ openApp }) => {
  const replyCount = 60;
  await trade.sendSupportMessage(trade.sender, QUESTION);
  for (let replyNumber = 1; replyNumber <= replyCount; replyNumber += 1) {
    await trade.replyAsAgent(`Reply ${replyNumber}`);
  }
  const page = await openApp(trade.sender, `/app/support/${trade.id}`);
  await expect(getVisibleText(page, `Reply ${replyCount}`)).toBeInViewport();

  await expect(async () => {
    await page
      .getByLabel('Messages', { exact: true })
      .evaluate(list => (list.scrollTop = list.scrollHeight));
    await expect(getVisibleText(page, QUESTION)).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});
