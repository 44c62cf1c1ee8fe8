import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useServices } from '../../core/device/ServicesContext';

interface CameraAccess {
  permission: 'pending' | 'granted' | 'denied';
  /** The screen is focused and the app is in the foreground. */
  isActive: boolean;
  /** Opens Settings, and requests the permission again on return. */
  openCameraSettings(): void;
}

export function useCameraAccess(): CameraAccess {
  const { scanner, openSettings } = useServices();
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const [permission, setPermission] = useState<CameraAccess['permission']>('pending');
  // On Android a request itself backgrounds the app, so a request on every return would loop.
  const isRequestDue = useRef(true);

  useEffect(() => {
    if (isInForeground && isRequestDue.current) {
      isRequestDue.current = false;
      scanner
        .requestPermission()
        .catch(() => false)
        .then(isGranted => setPermission(isGranted ? 'granted' : 'denied'));
    }
  }, [isInForeground, scanner]);

  return {
    permission,
    isActive: isFocused && isInForeground,
    openCameraSettings() {
      isRequestDue.current = true;
      openSettings();
    },
  };
}
