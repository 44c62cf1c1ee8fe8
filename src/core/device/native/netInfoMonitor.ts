import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services';

export function createNetInfoMonitor(): NetworkMonitor {
  // The reachability check polls a third-party server, and only `isConnected` is needed.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    watchConnection: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
