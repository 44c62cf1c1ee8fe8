import type { Services } from '../../src/core/device/services';

export type SwitchName = 'offline' | 'deny-permissions' | 'hide-dev-tools';

export interface SwitchStorage {
  getItem(key: string): string | null | undefined;
  setItem(key: string, value: string): void;
}

export interface DeviceSwitches {
  isOn(name: SwitchName): boolean;
  toggleSwitch(name: SwitchName): void;
  addListener(listener: () => void): () => void;
}

export function createDeviceSwitches(storage: SwitchStorage): DeviceSwitches {
  const listeners = new Set<() => void>();
  const isOn = (name: SwitchName): boolean => storage.getItem(`crosslace-${name}`) === 'true';
  return {
    isOn,
    toggleSwitch(name) {
      storage.setItem(`crosslace-${name}`, String(!isOn(name)));
      listeners.forEach(listener => listener());
    },
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Wraps `services` so that they report no connection, or a denial, while a switch is on. */
export function applyDeviceSwitches(services: Services, switches: DeviceSwitches): Services {
  const { network, photos, scanner } = services;
  return {
    ...services,
    network: {
      watchConnection(listener) {
        let isConnected = true;
        const reportConnection = (): void => listener(isConnected && !switches.isOn('offline'));
        const removeSwitchListener = switches.addListener(reportConnection);
        const removeNetworkListener = network.watchConnection(isOnline => {
          isConnected = isOnline;
          reportConnection();
        });
        return () => {
          removeSwitchListener();
          removeNetworkListener();
        };
      },
    },
    photos: {
      pickPhotos: async (source, maxCount) =>
        switches.isOn('deny-permissions')
          ? { outcome: 'denied' }
          : photos.pickPhotos(source, maxCount),
    },
    scanner: {
      ...scanner,
      requestPermission: async () =>
        !switches.isOn('deny-permissions') && scanner.requestPermission(),
    },
  };
}
