import { screen, waitFor } from '@testing-library/react-native';
import { API_URL, enterText, pressControl } from '../../../../test/renderApp';
import { renderTradeDetail } from '../../../../test/renderTradeDetail';
import { ACCEPTED_CARD_NUMBER, startTrade } from '../../../../test/tradeFixtures';
import { AppError } from '../../../core/errors/AppError';

let trade, device;

beforeEach(async () => {
  trade = await startTrade(API_URL, { cashCents: 4000 });
  device = await renderTradeDetail(trade.sender);
  await pressControl('Check out · $75');
});

async function submitValidCard() {
  await enterText('Card number', ACCEPTED_CARD_NUMBER);
  await enterText('Expiry', '1249');
  await enterText('Security code', '123');
  await pressControl('Pay $75.00');
}

test('an empty card shows an error beside each field and is not authorised', async () => {
  const authoriseCard = jest.spyOn(device.services.card, 'authoriseCard');
  await pressControl('Pay $75.00');
  expect(await screen.findByText('Enter your card number.')).toBeOnTheScreen();
  expect(screen.getByText('Enter it as MM/YY.')).toBeOnTheScreen();
  expect(screen.getByText('Check the code on your card.')).toBeOnTheScreen();
  expect(authoriseCard).not.toHaveBeenCalled();
});

test('a provider error is shown, and a retry with the same card pays', async () => {
  const error = new AppError({
    code: 'payment_provider_unreachable',
    message: 'Provider is down.',
  });
  jest.spyOn(device.services.card, 'authoriseCard').mockRejectedValueOnce(error);
  await submitValidCard();
  expect(await screen.findByText(error.message)).toBeOnTheScreen();

  await pressControl('Pay $75.00');
  expect(await screen.findByLabelText(/^Paid with Visa.*4242: \$75.00/)).toBeOnTheScreen();
});

test('the paid trade is stored on the device without the card number', async () => {
  await submitValidCard();
  const readStorage = () => [...device.storedValues.values()].join();
  await waitFor(() => expect(readStorage()).toContain('"last4":"4242"'));
  expect(readStorage()).not.toMatch(/(4242 ?){4}/);
});

test('checkout ends when the charge is paid from another device', async () => {
  await enterText('Card number', '4242');
  await trade.payCharge(trade.sender);
  expect(await screen.findByRole('button', { name: 'Open prepaid label' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Checkout' })).toBeNull();
});

test('offline, Pay is disabled with a reason', async () => {
  device.setOnline(false);
  expect(await screen.findByText('You’re offline. Reconnect to pay.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay $75.00' })).toBeDisabled();
});
