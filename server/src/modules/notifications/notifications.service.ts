import type { AppContext } from '../../context.js';
import { createId } from '../../db/ids.js';
import { publishEvent } from '../../realtime/events.js';
import { enqueueNotificationMail } from './notificationMail.service.js';
import { insertNotification } from './notifications.repository.js';
import type { Notification } from './notifications.schemas.js';
import { getNotificationSettings } from './notificationSettings.service.js';

export interface NewNotification extends Pick<
  Notification,
  'category' | 'title' | 'body' | 'subject'
> {
  /**
   * - `inbox` (default): inbox and push.
   * - `email`: also e-mailed.
   * - `essential`: a secured trade's deadline, money or return. With its category off, it is
   *   still stored and e-mailed, but arrives read and without a push.
   */
  delivery?: 'inbox' | 'email' | 'essential';
}

/** Call inside the transaction that makes the change being reported. */
export function notifyMember(
  context: AppContext,
  userId: string,
  notification: NewNotification,
): void {
  const { category, title, body, subject, delivery = 'inbox' } = notification;
  const isEnabled = getNotificationSettings(context, userId)[category];
  if (!isEnabled && delivery !== 'essential') {
    return;
  }

  const id = createId();
  const createdAt = context.clock.getTime();
  insertNotification(context.db, {
    id,
    userId,
    category,
    title,
    body,
    subjectType: subject.type,
    subjectId: subject.id,
    createdAt,
    readAt: isEnabled ? null : createdAt,
  });
  if (isEnabled) {
    publishEvent(context, [userId], { type: 'notification.created', notificationId: id });
  }
  if (delivery !== 'inbox') {
    enqueueNotificationMail(context, id);
  }
}
