import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { NetworkMonitor } from '../core/device/services';

/** Gives React Query the connection and foreground events that it cannot observe on a phone. */
export function useQueryLifecycle(network: NetworkMonitor): void {
  useEffect(
    () => network.watchConnection(isOnline => onlineManager.setOnline(isOnline)),
    [network],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
