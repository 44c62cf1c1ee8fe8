import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import { openSettings } from 'react-native-permissions';
import { createHyperswitchCardService } from '../hyperswitchCardService';
import type { Services } from '../services';
import { createSocketPushService } from '../socketPushService';
import { cameraScanner } from './cameraScanner';
import { createKeychainSessionStorage } from './keychainSessionStorage';
import { nativeAppleSignIn } from './nativeAppleSignIn';
import { nativeDocuments } from './nativeDocuments';
import { nativePasskeys } from './nativePasskeys';
import { nativePhotoPicker } from './nativePhotoPicker';
import { createNetInfoMonitor } from './netInfoMonitor';

export function createNativeServices(apiUrl: string): Services {
  const storage = createAsyncStorage('member');
  return {
    apiUrl,
    sessionStorage: createKeychainSessionStorage(createAsyncStorage('install')),
    storage,
    network: createNetInfoMonitor(),
    photos: nativePhotoPicker,
    documents: nativeDocuments,
    scanner: cameraScanner,
    passkeys: nativePasskeys,
    appleSignIn: nativeAppleSignIn,
    card: createHyperswitchCardService(),
    createPushService: events => createSocketPushService(events, storage),
    copyText: text => Clipboard.setString(text),
    openSettings: () => openSettings('application'),
    openUrl: url => Linking.openURL(url),
  };
}
