import { useEffect, useMemo, useState } from 'react';
import { useApi } from '../../core/api/ApiContext';
import type { Notification } from '../../core/api/generated/types';
import { useServices } from '../../core/device/ServicesContext';
import { useRealtime } from '../../core/realtime/RealtimeContext';
import { useIsOnline } from '../../ui/hooks/useIsOnline';
import { fetchNotification, savePushToken } from './notifications.service';

const DISPLAY_DURATION_MS = 4000;

/** Registers for push, and holds the latest pushed notification for a few seconds. */
export function usePushedNotification(): [
  notification: Notification | null,
  dismissNotification: () => void,
] {
  const api = useApi();
  const realtime = useRealtime();
  const isOnline = useIsOnline();
  const { createPushService } = useServices();
  const push = useMemo(() => createPushService(realtime), [createPushService, realtime]);
  const [notification, setNotification] = useState<Notification | null>(null);

  useEffect(() => {
    if (isOnline) {
      // A failed registration is repeated on the next connection or launch.
      push
        .register()
        .then(token => savePushToken(api, token))
        .catch(() => undefined);
    }
  }, [api, push, isOnline]);

  useEffect(
    () =>
      push.onMessage(({ notificationId }) => {
        // A notification that fails to load here is still in the inbox.
        fetchNotification(api, notificationId).then(setNotification, () => undefined);
      }),
    [api, push],
  );

  useEffect(() => {
    if (!notification) {
      return undefined;
    }
    const timer = setTimeout(() => setNotification(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  return [notification, () => setNotification(null)];
}
