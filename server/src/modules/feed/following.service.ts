import type { AppContext } from '../../context.js';
import { MAX_ID } from '../../db/ids.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import { formatTimestamp } from '../../time.js';
import { getShoe } from '../catalogue/catalogue.service.js';
import { toClosetItem } from '../closet/closetItems.service.js';
import { getMemberSummary } from '../members/members.service.js';
import { listWishlistSizes } from '../wishlist/wishlist.repository.js';
import {
  listFollowedActivities,
  listPreviewPairs,
  type FeedActivityRow,
} from './activity.repository.js';
import type { Activity } from './feed.schemas.js';

function toActivity(context: AppContext, row: FeedActivityRow, viewerId: string): Activity {
  const { id, isUpdate } = row;
  const member = getMemberSummary(context, row.ownerId);
  const createdAt = formatTimestamp(row.createdAt);
  if (row.wishlistShoeId !== null) {
    return {
      type: 'wishlist',
      id,
      member,
      isUpdate,
      createdAt,
      shoe: getShoe(context, row.wishlistShoeId),
      sizes: listWishlistSizes(context.db, row.ownerId, row.wishlistShoeId),
    };
  }
  return {
    type: 'closet',
    id,
    member,
    isUpdate,
    createdAt,
    pairCount: row.pairCount,
    pairs: listPreviewPairs(context.db, row).map(pair => toClosetItem(context, pair, viewerId)),
  };
}

export function listFollowingFeed(
  context: AppContext,
  viewerId: string,
  { cursor, limit }: PageQuery,
): Page<Activity> {
  const beforeId = decodeCursor(cursor, idSchema) ?? MAX_ID;
  return createPage(
    listFollowedActivities(context.db, viewerId, beforeId, limit + 1),
    limit,
    row => row.id,
    row => toActivity(context, row, viewerId),
  );
}
