import { createLocalId } from '../createLocalId';
import type { MemberEventSource } from '../realtime/RealtimeClient';
import type { KeyValueStorage, PushService } from './services';

const TOKEN_KEY = 'push-token';

/** Delivers notifications over the app's own WebSocket, so only while the app is open. */
export function createSocketPushService(
  events: MemberEventSource,
  storage: KeyValueStorage,
): PushService {
  return {
    async register() {
      const token = (await storage.getItem(TOKEN_KEY)) ?? `socket:${createLocalId()}`;
      await storage.setItem(TOKEN_KEY, token);
      return token;
    },
    onMessage: listener =>
      events.addListener(event => {
        if (event.type === 'notification.created') {
          listener({ notificationId: event.notificationId });
        }
      }),
  };
}
