import { and, desc, eq, inArray, or, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { followNotifications, follows, type FollowRow } from '../../db/schema/social.js';
import { users, type UserRow } from '../../db/schema/users.js';
import type { FollowCursor, FollowListName } from './social.schemas.js';

const selectFollow = memoisePerDatabase(db =>
  db
    .select({ followerId: follows.followerId })
    .from(follows)
    .where(
      and(
        eq(follows.followerId, sql.placeholder('followerId')),
        eq(follows.followeeId, sql.placeholder('followeeId')),
      ),
    )
    .prepare(),
);

export function isFollowing(db: Database, followerId: string, followeeId: string): boolean {
  return selectFollow(db).get({ followerId, followeeId }) !== undefined;
}

function adjustFollowCounts(
  db: Database,
  followerId: string,
  followeeId: string,
  delta: 1 | -1,
): void {
  db.update(users)
    .set({ followingCount: sql`${users.followingCount} + ${delta}` })
    .where(eq(users.id, followerId))
    .run();
  db.update(users)
    .set({ followerCount: sql`${users.followerCount} + ${delta}` })
    .where(eq(users.id, followeeId))
    .run();
}

export function insertFollow(db: Database, follow: FollowRow): void {
  db.insert(follows).values(follow).run();
  adjustFollowCounts(db, follow.followerId, follow.followeeId, 1);
}

export function deleteFollow(db: Database, followerId: string, followeeId: string): void {
  const { changes } = db
    .delete(follows)
    .where(and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId)))
    .run();
  if (changes > 0) {
    adjustFollowCounts(db, followerId, followeeId, -1);
  }
}

/** Returns false if the row already existed. */
export function insertFollowNotification(
  db: Database,
  followerId: string,
  followeeId: string,
): boolean {
  const { changes } = db
    .insert(followNotifications)
    .values({ followerId, followeeId })
    .onConflictDoNothing()
    .run();
  return changes > 0;
}

export function deleteUserFollows(db: Database, userId: string): void {
  const followeeIds = db
    .select({ id: follows.followeeId })
    .from(follows)
    .where(eq(follows.followerId, userId));
  const followerIds = db
    .select({ id: follows.followerId })
    .from(follows)
    .where(eq(follows.followeeId, userId));
  db.update(users)
    .set({ followerCount: sql`${users.followerCount} - 1` })
    .where(inArray(users.id, followeeIds))
    .run();
  db.update(users)
    .set({ followingCount: sql`${users.followingCount} - 1` })
    .where(inArray(users.id, followerIds))
    .run();
  db.update(users).set({ followerCount: 0, followingCount: 0 }).where(eq(users.id, userId)).run();
  for (const table of [follows, followNotifications]) {
    db.delete(table)
      .where(or(eq(table.followerId, userId), eq(table.followeeId, userId)))
      .run();
  }
}

export interface FollowListRow {
  user: UserRow;
  followedAt: number;
}

type FollowColumn = typeof follows.followerId | typeof follows.followeeId;
type FollowListQuery = (
  db: Database,
  userId: string,
  before: FollowCursor,
  limit: number,
) => FollowListRow[];

function createFollowListQuery(
  filterColumn: FollowColumn,
  memberColumn: FollowColumn,
): FollowListQuery {
  const getStatement = memoisePerDatabase(db =>
    db
      .select({ user: users, followedAt: follows.createdAt })
      .from(follows)
      .innerJoin(users, eq(users.id, memberColumn))
      .where(
        and(
          eq(filterColumn, sql.placeholder('userId')),
          sql`(${follows.createdAt}, ${memberColumn}) < (${sql.placeholder('followedAt')}, ${sql.placeholder('memberId')})`,
        ),
      )
      .orderBy(desc(follows.createdAt), desc(memberColumn))
      .limit(sql.placeholder('limit'))
      .prepare(),
  );
  return (db, userId, [followedAt, memberId], limit) =>
    getStatement(db).all({ userId, followedAt, memberId, limit });
}

export const followListQueries: Record<FollowListName, FollowListQuery> = {
  followers: createFollowListQuery(follows.followeeId, follows.followerId),
  following: createFollowListQuery(follows.followerId, follows.followeeId),
};
