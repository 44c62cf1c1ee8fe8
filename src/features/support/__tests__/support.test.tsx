import { screen } from '@testing-library/react-native';
import { API_URL, enterText, pressControl } from '../../../../test/renderApp';
import { renderTradeDetail } from '../../../../test/renderTradeDetail';
import { startTrade } from '../../../../test/tradeFixtures';
import { MAX_SUPPORT_MESSAGE_LENGTH } from '../../../core/api/generated/constants';

const QUESTION = 'Where is my label?';

let trade, device;

beforeEach(async () => {
  trade = await startTrade(API_URL);
  device = await renderTradeDetail(trade.sender);
  await pressControl('Get help');
  await screen.findByText('How can we help?');
  await enterText('Message', QUESTION);
});

test('a sent message gets the agent’s reply live', async () => {
  await pressControl('Send');
  await screen.findByText(/^You · /);
  await trade.replyAsAgent('It appears once you have paid.');
  expect(await screen.findByText('It appears once you have paid.')).toBeOnTheScreen();
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test('typed text survives leaving the conversation', async () => {
  await pressControl('Back');
  await pressControl('Get help');
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(QUESTION);
});

test('text over the limit cannot be sent', async () => {
  await enterText('Message', 'a'.repeat(MAX_SUPPORT_MESSAGE_LENGTH + 2));
  expect(
    await screen.findByText('That’s 2 characters too long for one message.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('offline, Send is disabled with a reason', async () => {
  device.setOnline(false);
  expect(await screen.findByText(/Reconnect to send a message/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
