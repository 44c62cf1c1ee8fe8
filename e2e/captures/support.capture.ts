import { startTrade } from '../../test/tradeFixtures';
import { API_URL } from '../support/addresses';
import { captureRequestStates, createTextCapturer, holdRequests } from '../support/captureStates';
import { pressControl, test } from '../support/fixtures';
import { toPagePoints } from '../support/textScale';
import { captureAtHeight } from '../support/tradeCaptures';
import { openTrade } from '../support/trades';

const captureWithText = createTextCapturer('support');

const KEYBOARD_HEIGHT = toPagePoints(260);

test('support', async ({ openApp }) => {
  const trade = await startTrade(API_URL, { status: 'in_transit' });
  const page = await openTrade(openApp, trade, trade.sender);
  const messageField = page.getByRole('textbox', { name: 'Message' });
  await captureRequestStates(page, '**/support/messages', 'support', () =>
    pressControl(page, 'Get help'),
  );
  await captureWithText(page, 'How can we help?', 'empty');
  await trade.sendSupportMessage(trade.sender, 'I forgot the spare laces. Will that fail it?');
  await trade.replyAsAgent(
    'Thanks for telling us. I’ve let the authenticator know, and we’ll write here once it’s checked.',
  );
  await captureWithText(page, 'Thanks for telling us', 'conversation');
  const failRequests = await holdRequests(page, '**/support/messages');
  await messageField.fill('Great, thank you!');
  await pressControl(page, 'Send');
  await captureWithText(page, 'Sending…', 'sending');
  failRequests();
  await captureWithText(page, 'Not sent.', 'failed');
  await messageField.fill('Long story. '.repeat(400));
  await captureWithText(page, 'too long', 'too-long');
  await messageField.fill('One more thing');
  await captureAtHeight(page, 'support-keyboard', page.viewportSize().height - KEYBOARD_HEIGHT);
  await page.context().setOffline(true);
  await captureWithText(page, 'Reconnect to send', 'offline');
});
