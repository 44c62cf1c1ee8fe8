import type { AppModule } from '../AppModule.js';
import { deleteOlderMentions, MENTION_DELETION_TASK } from './mentionDeletion.service.js';
import { NOTIFICATION_MAIL_TASK, sendNotificationMail } from './notificationMail.service.js';
import { notificationRoutes } from './notifications.routes.js';

export const notificationsModule: AppModule = {
  name: 'notifications',
  routes: notificationRoutes,
  outboxHandlers: {
    [NOTIFICATION_MAIL_TASK]: sendNotificationMail,
    [MENTION_DELETION_TASK]: deleteOlderMentions,
  },
};
