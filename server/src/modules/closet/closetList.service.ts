import { z } from 'zod';
import type { AppContext } from '../../context.js';
import type { ClosetItemRow } from '../../db/schema/closet.js';
import { createNotFoundError } from '../../http/ApiError.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import { getActiveTrader } from '../members/members.service.js';
import { isBlockedBetween } from '../social/blocks.repository.js';
import type { ClosetItem, ClosetQuery, MemberClosetItem } from './closet.schemas.js';
import { toClosetItem, toMemberClosetItem } from './closetItems.service.js';
import { listClosetRows } from './closetList.repository.js';

const numberCursorSchema = z.tuple([z.number(), idSchema]);

const CURSOR_SCHEMAS: Record<ClosetQuery['sort'], z.ZodType<[string | number, string]>> = {
  newest: numberCursorSchema,
  value: numberCursorSchema,
  name: z.tuple([z.string(), idSchema]),
};

function readClosetPage<Item>(
  context: AppContext,
  scope: { ownerId: string; isPublicOnly: boolean },
  query: ClosetQuery,
  toItem: (row: ClosetItemRow) => Item,
): Page<Item> {
  const cursor = decodeCursor(query.cursor, CURSOR_SCHEMAS[query.sort]);
  return createPage(
    listClosetRows(context.db, scope, query, cursor),
    query.limit,
    row => [row.sortValue, row.item.id],
    row => toItem(row.item),
  );
}

export function listOwnCloset(
  context: AppContext,
  ownerId: string,
  query: ClosetQuery,
): Page<ClosetItem> {
  return readClosetPage(context, { ownerId, isPublicOnly: false }, query, row =>
    toClosetItem(context, row, ownerId),
  );
}

/** The pairs that other members see, also when `viewerId` is `ownerId`. */
export function listMemberCloset(
  context: AppContext,
  viewerId: string,
  ownerId: string,
  query: ClosetQuery,
): Page<MemberClosetItem> {
  const owner = getActiveTrader(context, ownerId);
  if (isBlockedBetween(context.db, viewerId, owner.id)) {
    throw createNotFoundError('collector');
  }
  return readClosetPage(context, { ownerId, isPublicOnly: true }, query, row =>
    toMemberClosetItem(context, row, viewerId),
  );
}
