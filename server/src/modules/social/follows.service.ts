import type { AppContext } from '../../context.js';
import { MAX_ID } from '../../db/ids.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/ApiError.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { getActiveTrader } from '../members/members.service.js';
import { notifyMember } from '../notifications/notifications.service.js';
import { isBlockedBetween } from './blocks.repository.js';
import { toCollector } from './collectors.service.js';
import {
  deleteFollow,
  followListQueries,
  insertFollow,
  insertFollowNotification,
  isFollowing,
} from './follows.repository.js';
import { MAX_FOLLOWING_COUNT } from './social.rules.js';
import {
  followCursorSchema,
  type Collector,
  type FollowCursor,
  type FollowListName,
} from './social.schemas.js';

const FIRST_PAGE_CURSOR: FollowCursor = [Number.MAX_SAFE_INTEGER, MAX_ID];

function assertCanFollow(context: AppContext, follower: UserRow, followeeId: string): void {
  if (follower.id === followeeId) {
    throw new ApiError(422, 'self_follow', 'You can’t follow yourself.');
  }
  if (isBlockedBetween(context.db, follower.id, followeeId)) {
    throw new ApiError(409, 'member_unavailable', 'You can’t follow this collector.');
  }
  if (follower.followingCount >= MAX_FOLLOWING_COUNT) {
    throw new ApiError(
      409,
      'following_limit',
      `You can follow up to ${MAX_FOLLOWING_COUNT.toLocaleString('en-US')} collectors. Unfollow someone first.`,
    );
  }
}

export function followMember(context: AppContext, follower: UserRow, userId: string): void {
  const { db, clock } = context;
  const followeeId = getActiveTrader(context, userId).id;
  if (isFollowing(db, follower.id, followeeId)) {
    return;
  }
  assertCanFollow(context, follower, followeeId);
  insertFollow(db, { followerId: follower.id, followeeId, createdAt: clock.getTime() });
  if (insertFollowNotification(db, follower.id, followeeId)) {
    notifyMember(context, followeeId, {
      category: 'followers',
      title: `@${follower.username} followed you`,
      body: 'See what’s in their Closet.',
      subject: { type: 'member', id: follower.id },
    });
  }
}

export function unfollowMember(context: AppContext, followerId: string, followeeId: string): void {
  deleteFollow(context.db, followerId, followeeId);
}

export function listFollows(
  context: AppContext,
  viewerId: string,
  userId: string,
  listName: FollowListName,
  { cursor, limit }: PageQuery,
): Page<Collector> {
  const member = getActiveTrader(context, userId);
  const before = decodeCursor(cursor, followCursorSchema) ?? FIRST_PAGE_CURSOR;
  return createPage(
    followListQueries[listName](context.db, member.id, before, limit + 1),
    limit,
    row => [row.followedAt, row.user.id],
    row => toCollector(context, row.user, viewerId),
  );
}
