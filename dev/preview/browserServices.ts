import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import type { NetworkMonitor, Services, SessionStorage } from '../../src/core/device/services';
import { createCardStandIn } from '../standIns/cardStandIn';
import { createPushStandIn } from '../standIns/pushStandIn';
import { scannerStandIn } from '../standIns/scannerStandIn';
import { browserDocuments, browserPhotoPicker } from './browserFiles';
import { browserPasskeys } from './browserPasskeys';

const SESSION_KEY = 'crosslace-session';

const browserSessionStorage: SessionStorage = {
  readSession: async () => JSON.parse(localStorage.getItem(SESSION_KEY) ?? 'null'),
  writeSession: async session => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  clearSession: async () => localStorage.removeItem(SESSION_KEY),
};

const browserNetwork: NetworkMonitor = {
  watchConnection(listener) {
    const abortController = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: abortController.signal,
      });
    }
    listener(navigator.onLine);
    return () => abortController.abort();
  },
};

export function createBrowserServices(): Services {
  const apiUrl = `http://${window.location.hostname}:${document.body.dataset.apiPort}`;
  const storage = createAsyncStorage('crosslace');
  return {
    apiUrl,
    sessionStorage: browserSessionStorage,
    storage,
    network: browserNetwork,
    photos: browserPhotoPicker,
    documents: browserDocuments,
    scanner: scannerStandIn,
    passkeys: browserPasskeys,
    appleSignIn: null,
    card: createCardStandIn(apiUrl),
    createPushService: events => createPushStandIn(events, storage),
    copyText: text => navigator.clipboard.writeText(text),
    openSettings: () => console.info('openSettings: the preview has no system settings'),
    openUrl: url => Linking.openURL(url),
  };
}
