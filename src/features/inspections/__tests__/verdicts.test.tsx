import { screen } from '@testing-library/react-native';
import { createTraderWithPairs, SKUS } from '../../../../test/offerFixtures';
import { addPair } from '../../../../test/pairFixtures';
import { API_URL, enterText, pressControl } from '../../../../test/renderApp';
import { findSideTab, renderInspection } from '../../../../test/renderConsole';
import { FAIL_NOTE, startTrade } from '../../../../test/tradeFixtures';

async function fillFailForm() {
  await pressControl('Wrong size', 'radio');
  await enterText('Note for the sender', FAIL_NOTE);
  await pressControl('Take a photo');
  await screen.findByLabelText('Photo 1');
}

async function readPairs(trade, trader) {
  const { sides } = await trade.readTrade(trader);
  return sides.find(side => side.isMine).pairs;
}

test('a scanned parcel is received and passed in two taps', async () => {
  const trade = await startTrade(API_URL, { status: 'in_transit' });
  await renderInspection(trade, trade.accepter);
  await pressControl('Mark received');
  await pressControl(/^Pass /);
  await findSideTab(trade.accepter, 'Passed');
  expect(await readPairs(trade, trade.accepter)).toMatchObject([{ authResult: 'pass' }]);
});

describe('a received parcel', () => {
  let trade;
  let device;

  beforeEach(async () => {
    trade = await startTrade(API_URL, { status: 'received', cashCents: 4000 });
    device = await renderInspection(trade, trade.accepter);
  });

  test('cannot fail without a reason, a note and a photo', async () => {
    await pressControl(/^Fail /);
    await pressControl('Review and confirm');
    expect(screen.getByText('Choose why this pair didn’t pass.')).toBeOnTheScreen();
    expect(screen.getByText('Tell the sender what you found.')).toBeOnTheScreen();
    expect(screen.getByText('Add a photo for the sender.')).toBeOnTheScreen();
    expect(screen.queryByText('Fail this pair?')).toBeNull();
  });

  test('changes from a pass to a fail once the consequences are confirmed', async () => {
    await pressControl(/^Pass /);
    await pressControl('Change to fail');
    await fillFailForm();
    await pressControl('Review and confirm');
    await screen.findByText(
      new RegExp(
        `Both boxes go back. @${trade.sender.username} is refunded \\$75.* can’t be undone`,
      ),
    );
    expect(await readPairs(trade, trade.accepter)).toMatchObject([{ authResult: 'pass' }]);

    await pressControl('Confirm fail');
    await screen.findByText('Prepare return');
    expect(await readPairs(trade, trade.accepter)).toMatchObject([
      { evidence: { reason: 'wrong_size', note: FAIL_NOTE, photoUrls: [expect.any(String)] } },
    ]);
  });

  test('keeps a fail draft across a restart', async () => {
    await pressControl(/^Fail /);
    await fillFailForm();
    screen.unmount();

    await renderInspection(trade, trade.accepter, device);
    expect(screen.getByRole('radio', { name: 'Wrong size' })).toBeChecked();
    expect(screen.getByDisplayValue(FAIL_NOTE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo 1')).toBeOnTheScreen();
  });

  test('cannot pass offline', async () => {
    device.setOnline(false);
    expect(screen.getByRole('button', { name: /^Pass / })).toBeDisabled();
    expect(screen.getByText(/Reconnect to update this parcel/)).toBeOnTheScreen();
  });
});

test('each pair of a parcel has its own fail draft', async () => {
  const sender = await createTraderWithPairs(API_URL, [SKUS.panda, SKUS.samba]);
  const trade = await startTrade(API_URL, { status: 'received', sender });
  await renderInspection(trade, sender);
  await pressControl(/^Fail .*Panda/);
  await enterText('Note for the sender', FAIL_NOTE);
  await pressControl('Decide later');
  await pressControl(/^Fail .*Samba/);
  expect(screen.getByLabelText('Note for the sender')).toHaveDisplayValue('');

  await pressControl('Decide later');
  await pressControl(/^Fail .*Panda/);
  expect(screen.getByLabelText('Note for the sender')).toHaveDisplayValue(FAIL_NOTE);
});

test('a relisted shoe shows its listing and the earlier not-authentic verdict', async () => {
  const earlierTrade = await startTrade(API_URL, { status: 'received' });
  await earlierTrade.failSide(earlierTrade.sender, { reason: 'not_authentic' });
  const pair = await addPair(earlierTrade.sender, SKUS.militaryBlue, {
    condition: 'used',
    flawNote: 'Torn box lid',
  });
  const sender = { ...earlierTrade.sender, pairs: [pair] };
  await renderInspection(await startTrade(API_URL, { status: 'received', sender }), sender);

  expect(screen.getByText('Torn box lid')).toBeOnTheScreen();
  expect(screen.getByLabelText('Listing photo 1 of 1')).toBeOnTheScreen();
  expect(screen.getByText(/found not authentic/i)).toBeOnTheScreen();
});
