import { screen, waitFor } from '@testing-library/react-native';
import { ADDRESS, createUniqueName } from '../../../../test/apiFixtures';
import { API_URL, enterText, pressControl } from '../../../../test/renderApp';
import { renderInspection } from '../../../../test/renderConsole';
import { startFailedTrade, startTrade } from '../../../../test/tradeFixtures';

async function readOutboundParcel(trade) {
  return (await trade.readTrade(trade.accepter)).outboundParcel;
}

test('a passed side is held until the other side passes', async () => {
  const trade = await startTrade(API_URL, { status: 'received' });
  await trade.passSide(trade.sender);
  await renderInspection(trade, trade.sender);
  expect(screen.getByText(/^Hold this parcel/)).toBeOnTheScreen();
  expect(screen.queryByText('Prepare shipment')).toBeNull();
});

test('dispatching one return leads to the other', async () => {
  const trade = await startFailedTrade(API_URL);
  await renderInspection(trade, trade.accepter);
  await pressControl('Prepare return');
  await pressControl('Mark dispatched');
  await pressControl(`Continue with @${trade.sender.username}`);
  expect(screen.getByText(`Ship this parcel back to @${trade.sender.username}.`)).toBeOnTheScreen();
});

describe('an onward parcel', () => {
  let trade;
  let device;

  beforeEach(async () => {
    trade = await startTrade(API_URL, { status: 'passed' });
    device = await renderInspection(trade, trade.sender);
    await pressControl('Prepare shipment');
    await screen.findByText(
      `The pair from @${trade.sender.username} goes to @${trade.accepter.username}.`,
    );
  });

  test('opens its label as a PDF', async () => {
    const { openPdf } = device.services.documents;
    await pressControl('Open label');
    await waitFor(() => expect(openPdf).toHaveBeenCalled());
    const [{ url, headers }] = openPdf.mock.lastCall;
    expect((await fetch(url, { headers })).headers.get('content-type')).toBe('application/pdf');
  });

  test('is tracked by an edited number', async () => {
    const trackingNumber = createUniqueName('1Z');
    await enterText('Tracking number', ` ${trackingNumber} `);
    await pressControl('Mark dispatched');
    await screen.findByText('Scan next parcel');
    expect(await readOutboundParcel(trade)).toMatchObject({ status: 'in_transit', trackingNumber });
  });

  test('needs a tracking number', async () => {
    await enterText('Tracking number', '');
    await pressControl('Mark dispatched');
    expect(await screen.findByText(/^Enter the tracking number/)).toBeOnTheScreen();
  });

  test('is refused after an address change until the new label is opened', async () => {
    await trade.accepter.api.put(`/trades/${trade.id}/address`, { ...ADDRESS, city: 'Salem' });
    await pressControl('Mark dispatched');
    await screen.findByText(/a replaced label/);
    await screen.findByText('This parcel has a new label');

    await pressControl('Open label');
    const { trackingNumber } = await readOutboundParcel(trade);
    expect(await screen.findByDisplayValue(trackingNumber)).toBeOnTheScreen();
  });
});
