import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTraderWithPairs, SKUS } from '../../../../test/offerFixtures';
import { addPair } from '../../../../test/pairFixtures';
import { API_URL, enterText, pressControl, renderApp } from '../../../../test/renderApp';
import { renderTradeDetail } from '../../../../test/renderTradeDetail';
import {
  FAIL_NOTE,
  REVIEW_NOTE,
  startFailedTrade,
  startTrade,
} from '../../../../test/tradeFixtures';

describe('the prepaid label', () => {
  let services;

  beforeEach(async () => {
    const trade = await startTrade(API_URL, { status: 'awaiting_shipment' });
    ({ services } = await renderTradeDetail(trade.sender));
  });

  test('opens with a URL and headers that download a PDF', async () => {
    services.documents.openPdf.mockResolvedValue();
    await pressControl('Open prepaid label');
    await waitFor(() => expect(services.documents.openPdf).toHaveBeenCalled());

    const [{ url, headers }] = services.documents.openPdf.mock.lastCall;
    expect(await (await fetch(url, { headers })).text()).toMatch(/^%PDF/);
  });

  test('says so when the viewer fails', async () => {
    services.documents.openPdf.mockRejectedValue(new Error('No viewer is installed'));
    await pressControl('Open prepaid label');
    expect(await screen.findByText(/We couldn’t open your label/)).toBeOnTheScreen();
  });
});

describe('after a fail', () => {
  let trade;

  beforeEach(async () => {
    trade = await startFailedTrade(API_URL);
  });

  test('the refunded trader sees an itemised refund and no evidence', async () => {
    await renderTradeDetail(trade.sender);
    expect(screen.getByLabelText('Cash top-up: $40.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Authentication and shipping: $35.00')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Refunded to Visa.*4242: \$75.00/)).toBeOnTheScreen();
    expect(screen.queryByText(FAIL_NOTE)).toBeNull();
  });

  test('the return shows from the saved cache after an offline restart', async () => {
    const device = await renderTradeDetail(trade.accepter);
    await waitFor(() => expect([...device.storedValues.values()].join()).toContain(FAIL_NOTE));
    screen.unmount();
    device.setOnline(false);

    renderApp(device);
    await pressControl(/^Trades/, 'tab');
    await pressControl(/^Active/, 'tab');
    await pressControl(/You give .* and get/);
    expect(await screen.findByText(FAIL_NOTE)).toBeOnTheScreen();
  });

  test('the return tracking number is copied without its display spaces', async () => {
    const { services } = await renderTradeDetail(trade.accepter);
    await pressControl('Copy tracking number');
    const { outboundParcel } = await trade.readTrade(trade.accepter);
    expect(services.copyText).toHaveBeenCalledWith(outboundParcel.trackingNumber);
  });

  test('the return address can change before dispatch', async () => {
    await renderTradeDetail(trade.accepter);
    await pressControl('Change address');
    await enterText('Street address', '9 Birch Road');
    await pressControl('Ship to this address');
    expect(await screen.findByText('9 Birch Road, Portland, OR 97205')).toBeOnTheScreen();
  });

  test('the return address cannot change after dispatch', async () => {
    await trade.dispatchParcelTo(trade.accepter);
    await renderTradeDetail(trade.accepter);
    expect(screen.queryByRole('button', { name: 'Change address' })).toBeNull();
  });

  test('confirming the address of an undeliverable return ships it again', async () => {
    await trade.deliverParcelTo(trade.accepter, 'undeliverable');
    await renderTradeDetail(trade.accepter);
    await pressControl('Confirm your address');
    await pressControl('Ship to this address');
    expect(
      await screen.findByRole('heading', { name: 'We’re sending your pair back to you' }),
    ).toBeOnTheScreen();
  });

  test('a received return asks for a correction until its listing is edited', async () => {
    await trade.dispatchParcelTo(trade.accepter);
    await renderTradeDetail(trade.accepter);
    await pressControl('My parcel has arrived');
    await pressControl('Yes, I have it');
    await pressControl('Correct the listing');
    await enterText('Flaws (optional)', 'Heel wear on both outsoles.');
    await pressControl('Save changes');
    expect(
      await screen.findByRole('button', { name: 'Get help with this result' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Correct the listing' })).toBeNull();
  });

  test('a requested review shows its outcome and the refunded fee live', async () => {
    await renderTradeDetail(trade.accepter);
    await pressControl('Request a review');
    await enterText('What should they know? (optional)', 'I have the receipt.');
    await pressControl('Send for review');
    await screen.findByText('In review');

    await trade.decideReview(trade.accepter, 'overturned');
    expect(await screen.findByText(REVIEW_NOTE)).toBeOnTheScreen();
    expect(screen.getByText('I have the receipt.')).toBeOnTheScreen();
    expect(await screen.findByLabelText(/^Refunded to Visa.*\$35.00/)).toBeOnTheScreen();
  });
});

test.each([
  ['not_authentic', 'It stays yours, but can’t be offered on Crosslace.'],
  ['wrong_size', 'Once it’s back, correct the listing to offer it again.'],
])('a pair failed as %s says whether it can be offered again', async (reason, expectedText) => {
  const trade = await startTrade(API_URL, { status: 'received' });
  await trade.failSide(trade.accepter, { reason });
  await renderTradeDetail(trade.accepter);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Find another owner asks which pair, then lists its owners in that size', async () => {
  const rareSize = { sizeUS: 17.5 };
  const accepter = await createTraderWithPairs(API_URL, [SKUS.zebra]);
  accepter.pairs.push(await addPair(accepter, SKUS.grey990, rareSize));
  const otherOwner = await createTraderWithPairs(API_URL, []);
  await addPair(otherOwner, SKUS.grey990, rareSize);
  const trade = await startFailedTrade(API_URL, { accepter });

  await renderTradeDetail(trade.sender);
  await pressControl('Find another owner');
  await screen.findByText('Which pair?');
  fireEvent.press(screen.getAllByRole('button', { name: /990v6/ }).at(-1));
  expect(await screen.findByText(`@${otherOwner.username}`)).toBeOnTheScreen();
});
