import type { AppContext } from '../../context.js';
import type { OutboxTaskRow } from '../../db/schema/infrastructure.js';
import type { NotificationRow } from '../../db/schema/notifications.js';
import type { LinkSection } from '../links/links.rules.js';
import { getUser } from '../members/members.service.js';
import { findNotification } from './notifications.repository.js';

export const NOTIFICATION_MAIL_TASK = 'notification.mail';

const LINK_PATHS: Record<NotificationRow['subjectType'], LinkSection> = {
  offer: 'offers',
  trade: 'trades',
  support: 'support',
  shoe: 'shoes',
  pair: 'pairs',
  member: 'members',
};

export function enqueueNotificationMail(context: AppContext, notificationId: string): void {
  context.outbox.enqueueTask({
    kind: NOTIFICATION_MAIL_TASK,
    subjectId: notificationId,
    groupId: notificationId,
  });
}

export async function sendNotificationMail(
  context: AppContext,
  task: OutboxTaskRow,
): Promise<void> {
  // Both are missing if the member deleted their account after the task was enqueued.
  const notification = findNotification(context.db, task.subjectId);
  const email = notification && getUser(context, notification.userId).email;
  if (!email) {
    return;
  }
  const link = new URL(
    `/app/${LINK_PATHS[notification.subjectType]}/${notification.subjectId}`,
    context.settings.PUBLIC_URL,
  );
  await context.providers.mailer.sendMail({
    to: email,
    subject: notification.title,
    text: `${notification.body}\n\nOpen Crosslace: ${link}`,
  });
}
