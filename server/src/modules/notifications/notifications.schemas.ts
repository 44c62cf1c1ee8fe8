import { z } from 'zod';
import {
  NOTIFICATION_CATEGORIES,
  NOTIFICATION_SUBJECT_TYPES,
} from '../../db/schema/notifications.js';
import { timestampSchema } from '../../http/schemas.js';

export const notificationSchema = z
  .object({
    id: z.string(),
    category: z.enum(NOTIFICATION_CATEGORIES),
    title: z.string(),
    body: z.string(),
    subject: z.object({ type: z.enum(NOTIFICATION_SUBJECT_TYPES), id: z.string() }),
    isRead: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Notification' });

export type Notification = z.infer<typeof notificationSchema>;

export const unreadCountSchema = z.object({ unreadCount: z.int() });

export const notificationSettingsSchema = z
  .strictObject({
    offers: z.boolean(),
    tradeUpdates: z.boolean(),
    wishlistMatches: z.boolean(),
    followers: z.boolean(),
  })
  .meta({ id: 'NotificationSettings' });

export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const pushTokenSchema = z.object({ pushToken: z.string().min(1).max(512) });
