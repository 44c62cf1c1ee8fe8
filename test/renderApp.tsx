import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { createCardStandIn } from '../dev/standIns/cardStandIn';
import { scannerStandIn } from '../dev/standIns/scannerStandIn';
import { createSocketPushService } from '../src/core/device/socketPushService';

export const API_URL = process.env.TEST_API_URL;

/** An in-memory phone. Render the app twice with one device to simulate a cold start. */
export function createTestDevice({ member, ...serviceOverrides } = {}) {
  const storedValues = new Map();
  const connectionListeners = new Set();
  let session = member ? { token: member.token, userId: member.id } : null;
  let isOnline = true;

  const storage = {
    getItem: async key => storedValues.get(key) ?? null,
    setItem: async (key, value) => storedValues.set(key, value),
    removeItem: async key => storedValues.delete(key),
    clear: async () => storedValues.clear(),
  };
  const services = {
    apiUrl: API_URL,
    storage,
    sessionStorage: {
      readSession: async () => session,
      writeSession: async nextSession => (session = nextSession),
      clearSession: async () => (session = null),
    },
    network: {
      watchConnection(listener) {
        connectionListeners.add(listener);
        listener(isOnline);
        return () => connectionListeners.delete(listener);
      },
    },
    photos: { pickPhotos: jest.fn() },
    documents: {
      pickSpreadsheet: jest.fn(),
      saveCsv: jest.fn(),
      openPdf: jest.fn(),
      deleteDownloads: jest.fn(),
    },
    scanner: scannerStandIn,
    passkeys: { isSupported: false },
    appleSignIn: null,
    card: createCardStandIn(API_URL),
    createPushService: events => createSocketPushService(events, storage),
    copyText: jest.fn(),
    openSettings: jest.fn(),
    openUrl: jest.fn(),
    ...serviceOverrides,
  };

  function setOnline(nextIsOnline) {
    isOnline = nextIsOnline;
    act(() => connectionListeners.forEach(listener => listener(isOnline)));
  }

  return { services, storedValues, setOnline };
}

/** Renders the whole app against the real server. */
export function renderApp(device = createTestDevice()) {
  render(<App services={device.services} />);
  return device;
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
