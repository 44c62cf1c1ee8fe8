import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import type { Session } from '../../src/core/api/generated/types';
import type { Services } from '../../src/core/device/services';
import { ServicesContext } from '../../src/core/device/ServicesContext';
import { Icon } from '../../src/ui/components/Icon';
import { ToastProvider } from '../../src/ui/components/Toast';
import { Touchable } from '../../src/ui/components/Touchable';
import { lightColours } from '../../src/ui/tokens';
import { applyDeviceSwitches, createDeviceSwitches, type SwitchStorage } from './deviceSwitches';
import { DevTools } from './DevTools';
import { createDevQueryClient } from './useDevRoute';

interface DevAppProps {
  services: Services;
  switchStorage: SwitchStorage;
}

/** The unmodified app, with a tab at the screen's edge that opens the dev tools over it. */
export function DevApp({ services, switchStorage }: DevAppProps): ReactElement {
  const [switches] = useState(() => createDeviceSwitches(switchStorage));
  const [appServices] = useState(() => applyDeviceSwitches(services, switches));
  const [queryClient] = useState(createDevQueryClient);
  const [launchCount, setLaunchCount] = useState(0);
  const [isOpen, setIsOpen] = useState(false);

  async function relaunchWithSession({ token, user }: Session): Promise<void> {
    await services.storage.clear();
    await services.sessionStorage.writeSession({ token, userId: user.id });
    setLaunchCount(launchCount + 1);
    setIsOpen(false);
  }

  return (
    <View style={styles.root}>
      <App key={launchCount} services={appServices} />
      {!switches.isOn('hide-dev-tools') && (
        <Touchable
          aria-label="Open dev tools"
          hitSlop={12}
          onPress={() => setIsOpen(true)}
          style={styles.tab}
        >
          <Icon name="wrench" size={12} colour="onAccent" />
        </Touchable>
      )}
      <Modal visible={isOpen} onRequestClose={() => setIsOpen(false)}>
        <SafeAreaProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <ToastProvider>
                <DevTools
                  switches={switches}
                  onSignIn={relaunchWithSession}
                  onClose={() => setIsOpen(false)}
                />
              </ToastProvider>
            </QueryClientProvider>
          </ServicesContext>
        </SafeAreaProvider>
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  tab: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: 16,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: lightColours.accent,
  },
});
