import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getNotification, getUnreadCount, listNotifications, markRead } from './inbox.service.js';
import {
  notificationSchema,
  notificationSettingsSchema,
  pushTokenSchema,
  unreadCountSchema,
} from './notifications.schemas.js';
import {
  getNotificationSettings,
  savePushToken,
  updateNotificationSettings,
} from './notificationSettings.service.js';

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: 'List my notifications, newest first',
    access: 'trader',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
    handler: ({ context, user, query }) => listNotifications(context, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications/unread-count',
    operationId: 'getUnreadCount',
    summary: 'Count my unread notifications',
    access: 'trader',
    response: unreadCountSchema,
    handler: ({ context, user }) => getUnreadCount(context, user.id),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read',
    operationId: 'markNotificationsRead',
    summary: 'Mark one notification as read, or all of them without `id`',
    access: 'trader',
    body: idParamsSchema.partial(),
    response: null,
    handler: ({ context, user, body }) => markRead(context, user.id, body.id),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications/:id',
    operationId: 'getNotification',
    summary: 'Read one of my notifications',
    access: 'trader',
    params: idParamsSchema,
    response: notificationSchema,
    handler: ({ context, user, params }) => getNotification(context, user.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/account/notification-settings',
    operationId: 'getNotificationSettings',
    summary: 'Read my notification settings',
    access: 'trader',
    response: notificationSettingsSchema,
    handler: ({ context, user }) => getNotificationSettings(context, user.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/account/notification-settings',
    operationId: 'updateNotificationSettings',
    summary: 'Turn notification categories on or off',
    access: 'trader',
    body: notificationSettingsSchema.partial(),
    response: notificationSettingsSchema,
    handler: ({ context, user, body }) => updateNotificationSettings(context, user.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/account/push-token',
    operationId: 'savePushToken',
    summary: 'Store this device’s push token',
    access: 'trader',
    body: pushTokenSchema,
    response: null,
    handler: ({ context, user, body }) => savePushToken(context, user.id, body.pushToken),
  }),
];
