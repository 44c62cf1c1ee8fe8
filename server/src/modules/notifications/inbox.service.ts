import type { AppContext } from '../../context.js';
import { MAX_ID } from '../../db/ids.js';
import type { NotificationRow } from '../../db/schema/notifications.js';
import { createNotFoundError } from '../../http/ApiError.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import { formatTimestamp } from '../../time.js';
import {
  countUnread,
  findNotification,
  listNotificationRows,
  setReadTime,
} from './notifications.repository.js';
import type { Notification } from './notifications.schemas.js';

function toNotification(row: NotificationRow): Notification {
  return {
    id: row.id,
    category: row.category,
    title: row.title,
    body: row.body,
    subject: { type: row.subjectType, id: row.subjectId },
    isRead: row.readAt !== null,
    createdAt: formatTimestamp(row.createdAt),
  };
}

export function listNotifications(
  context: AppContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Page<Notification> {
  const rows = listNotificationRows(
    context.db,
    userId,
    decodeCursor(cursor, idSchema) ?? MAX_ID,
    limit + 1,
  );
  return createPage(rows, limit, row => row.id, toNotification);
}

export function getNotification(context: AppContext, userId: string, id: string): Notification {
  const row = findNotification(context.db, id);
  if (row?.userId !== userId) {
    throw createNotFoundError('notification');
  }
  return toNotification(row);
}

export function getUnreadCount(context: AppContext, userId: string): { unreadCount: number } {
  return { unreadCount: countUnread(context.db, userId) };
}

/** Without `id`, marks the whole inbox. */
export function markRead(context: AppContext, userId: string, id?: string): void {
  setReadTime(context.db, userId, context.clock.getTime(), id);
}
