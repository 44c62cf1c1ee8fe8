import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAuthenticator } from '../../../../test/apiFixtures';
import { API_URL, pressControl, renderApp } from '../../../../test/renderApp';
import { createConsoleDevice, findSideTab, submitCode } from '../../../../test/renderConsole';
import { startTrade } from '../../../../test/tradeFixtures';

let trade;

beforeAll(async () => {
  trade = await startTrade(API_URL, { status: 'in_transit' });
});

describe('the console', () => {
  test('opens an entry of a counted queue', async () => {
    renderApp(createConsoleDevice(trade.authenticator));
    await pressControl(/^Expected · [1-9]/, 'tab');
    const [entry] = await screen.findAllByText(/On its way to the centre|Not shipped yet/);
    fireEvent.press(entry);
    expect(await screen.findByLabelText('Sender')).toBeOnTheScreen();
  });

  test('finds a trade by a code in lower case without its dash', async () => {
    renderApp(createConsoleDevice(trade.authenticator));
    await submitCode(trade.code.toLowerCase().replace('-', ''));
    expect(await screen.findByRole('heading', { name: trade.code })).toBeOnTheScreen();
  });

  test('selects the sender of a typed tracking number', async () => {
    const { inboundParcel } = await trade.readTrade(trade.accepter);
    renderApp(createConsoleDevice(trade.authenticator));
    await submitCode(inboundParcel.trackingNumber);
    expect(await findSideTab(trade.accepter, 'In transit')).toBeSelected();
  });

  test('keeps an unknown code beside its error', async () => {
    renderApp(createConsoleDevice(trade.authenticator));
    await submitCode('0000-0000');
    expect(await screen.findByText(/No trade has that code/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('0000-0000')).toBeOnTheScreen();
  });

  test('clears the session at sign-out', async () => {
    const { services } = renderApp(createConsoleDevice(await createAuthenticator(API_URL)));
    await pressControl('Sign out');
    await pressControl('Sign out of this phone');
    await waitFor(async () => expect(await services.sessionStorage.readSession()).toBeNull());
  });
});

describe('the scanner', () => {
  let scanner;

  beforeEach(() => {
    scanner = { requestPermission: jest.fn(async () => true), ScannerView: jest.fn(() => null) };
  });

  afterEach(() => focusManager.setFocused(true));

  async function renderScanner() {
    const device = renderApp(createConsoleDevice(trade.authenticator, { scanner }));
    await pressControl('Scan a parcel');
    return device;
  }

  function getCameraProps() {
    return scanner.ScannerView.mock.lastCall?.[0];
  }

  function waitForActiveCamera() {
    return waitFor(() => expect(getCameraProps()?.isActive).toBe(true));
  }

  test('opens one inspection for a code that every frame reports', async () => {
    const { qrPayload } = await trade.readTrade(trade.accepter);
    await renderScanner();
    await waitForActiveCamera();
    const { onScan } = getCameraProps();
    act(() =>
      Array(30)
        .fill(qrPayload)
        .forEach(code => onScan(code)),
    );

    expect(await findSideTab(trade.accepter, 'In transit')).toBeSelected();
    await pressControl('Back');
    expect(await screen.findByRole('heading', { name: 'Console' })).toBeOnTheScreen();
  });

  test('reads a label while an unknown code is still in view', async () => {
    await renderScanner();
    await waitForActiveCamera();
    act(() => getCameraProps().onScan('unknown'));
    await screen.findByText(/No trade has that code/);
    act(() => ['unknown', trade.code].forEach(code => getCameraProps().onScan(code)));
    expect(await screen.findByRole('heading', { name: trade.code })).toBeOnTheScreen();
  });

  test('stops the camera in the background', async () => {
    await renderScanner();
    await waitForActiveCamera();
    act(() => focusManager.setFocused(false));
    expect(getCameraProps().isActive).toBe(false);
  });

  test('accepts a typed code when camera access is denied', async () => {
    scanner.requestPermission.mockResolvedValue(false);
    await renderScanner();
    await screen.findByText('Crosslace can’t use your camera');
    await submitCode(trade.code);
    expect(await screen.findByRole('heading', { name: trade.code })).toBeOnTheScreen();
    expect(scanner.ScannerView).not.toHaveBeenCalled();
  });

  test('starts the camera once access is granted in Settings', async () => {
    scanner.requestPermission.mockResolvedValueOnce(false);
    const { services } = await renderScanner();
    await pressControl('Open Settings');
    expect(services.openSettings).toHaveBeenCalled();
    act(() => focusManager.setFocused(false));
    act(() => focusManager.setFocused(true));
    await waitForActiveCamera();
  });
});
