import type { KeyValueStorage, PushService } from '../../src/core/device/services';
import { createSocketPushService } from '../../src/core/device/socketPushService';
import type { MemberEventSource } from '../../src/core/realtime/RealtimeClient';

/** Logs its registration, and logs and emits a local message for each notification. */
export function createPushStandIn(
  events: MemberEventSource,
  storage: KeyValueStorage,
): PushService {
  const socketPush = createSocketPushService(events, storage);
  return {
    async register() {
      const token = `dev:${await socketPush.register()}`;
      console.info(`Push stand-in registered token ${token}`);
      return token;
    },
    onMessage: listener =>
      socketPush.onMessage(message => {
        console.info(`Push stand-in received notification ${message.notificationId}`);
        listener(message);
      }),
  };
}
