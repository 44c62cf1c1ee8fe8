import { screen } from '@testing-library/react-native';
import { createAuthenticator } from '../../../../test/apiFixtures';
import { API_URL, enterText, pressControl } from '../../../../test/renderApp';
import { createConsoleDevice, renderInspection } from '../../../../test/renderConsole';
import { REVIEW_NOTE, startFailedTrade } from '../../../../test/tradeFixtures';

let trade;

beforeEach(async () => {
  trade = await startFailedTrade(API_URL);
});

describe('a review', () => {
  beforeEach(() => trade.requestReview(trade.accepter, 'Please look again.'));

  test('cannot be decided by the author of the fail', async () => {
    await renderInspection(trade, trade.accepter);
    expect(screen.getByText(/a different authenticator decides it/)).toBeOnTheScreen();
    expect(screen.queryByText('Overturn')).toBeNull();
  });

  test.each([
    ['upheld', 'Uphold'],
    ['overturned', 'Overturn'],
  ])('is %s by another authenticator, with a note', async (status, verb) => {
    await renderInspection(
      trade,
      trade.accepter,
      createConsoleDevice(await createAuthenticator(API_URL)),
    );
    await pressControl(verb);
    await pressControl(`${verb} result`);
    await screen.findByText('Tell the sender how you decided.');
    await enterText('Note for the sender', REVIEW_NOTE);
    await pressControl(`${verb} result`);
    await screen.findByText(`Result ${status}`);

    const { review } = await trade.readTrade(trade.accepter);
    expect(review).toMatchObject({ status, decisionNote: REVIEW_NOTE });
  });
});

describe('a return in transit', () => {
  beforeEach(async () => {
    await trade.dispatchParcelTo(trade.sender);
    await renderInspection(trade, trade.sender);
  });

  test('is marked delivered', async () => {
    await pressControl('Mark delivered');
    await pressControl('Yes, it was delivered');
    expect(await screen.findByText(`Delivered to @${trade.sender.username}.`)).toBeOnTheScreen();
  });

  test('is marked lost and compensated', async () => {
    await pressControl('Mark lost');
    await pressControl('Yes, it’s lost');
    await pressControl('Confirm compensation');
    await pressControl(/^Send \$/);
    await screen.findByText(/^\$.* sent$/);

    const { payouts } = await trade.readTrade(trade.sender);
    expect(payouts).toMatchObject([{ kind: 'compensation', status: 'succeeded' }]);
  });
});

test('an undeliverable parcel ships again to an entered address', async () => {
  await trade.deliverParcelTo(trade.sender, 'undeliverable');
  await renderInspection(trade, trade.sender);
  await pressControl('Enter address');
  await enterText('Street address', '9 Birch Lane');
  await pressControl('Save address');
  await pressControl('Prepare return');
  expect(await screen.findByText(/^9 Birch Lane/)).toBeOnTheScreen();
});
