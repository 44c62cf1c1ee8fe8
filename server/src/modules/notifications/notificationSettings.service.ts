import type { AppContext } from '../../context.js';
import { updateUser } from '../members/members.repository.js';
import { findSettings, upsertSettings } from './notifications.repository.js';
import type { NotificationSettings } from './notifications.schemas.js';

const DEFAULT_SETTINGS: NotificationSettings = {
  offers: true,
  tradeUpdates: true,
  wishlistMatches: true,
  followers: true,
};

export function getNotificationSettings(context: AppContext, userId: string): NotificationSettings {
  return findSettings(context.db, userId) ?? DEFAULT_SETTINGS;
}

export function updateNotificationSettings(
  context: AppContext,
  userId: string,
  changes: Partial<NotificationSettings>,
): NotificationSettings {
  const settings = { ...getNotificationSettings(context, userId), ...changes };
  upsertSettings(context.db, userId, settings);
  return settings;
}

export function savePushToken(context: AppContext, userId: string, pushToken: string): void {
  updateUser(context.db, userId, { pushToken });
}
