import { and, desc, eq, gte, inArray, isNotNull, lt, ne, notExists, or, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { activities } from '../../db/schema/feed.js';
import { blocks } from '../../db/schema/social.js';
import { users, type UserRow } from '../../db/schema/users.js';
import type { SuggestionCandidate } from './social.rules.js';

/** Sorts after every character that a username can contain. */
const MAX_USERNAME_CHARACTER = '~';
const RECENT_ACTIVITY_COUNT = 100;
const RECENT_MEMBER_COUNT = 20;

export interface UsernameSearch {
  viewerId: string;
  /** Lower case. */
  prefix: string;
  /** Lower case. */
  afterUsername: string;
  limit: number;
}

const selectByUsernamePrefix = memoisePerDatabase(db => {
  const viewerId = sql.placeholder('viewerId');
  const lowerUsername = sql`lower(${users.username})`;
  const blocksWithViewer = db
    .select({ blockerId: blocks.blockerId })
    .from(blocks)
    .where(
      or(
        and(eq(blocks.blockerId, viewerId), eq(blocks.blockedId, users.id)),
        and(eq(blocks.blockerId, users.id), eq(blocks.blockedId, viewerId)),
      ),
    );
  return db
    .select()
    .from(users)
    .where(
      and(
        gte(
          lowerUsername,
          sql`max(${sql.placeholder('prefix')}, ${sql.placeholder('afterUsername')})`,
        ),
        lt(lowerUsername, sql.placeholder('upperBound')),
        ne(lowerUsername, sql.placeholder('afterUsername')),
        eq(users.role, 'trader'),
        ne(users.id, viewerId),
        notExists(blocksWithViewer),
      ),
    )
    .orderBy(lowerUsername)
    .limit(sql.placeholder('limit'))
    .prepare();
});

export function listTradersByUsernamePrefix(db: Database, search: UsernameSearch): UserRow[] {
  return selectByUsernamePrefix(db).all({
    ...search,
    upperBound: search.prefix + MAX_USERNAME_CHARACTER,
  });
}

const selectRecentlyActiveTraders = memoisePerDatabase(db => {
  const activeUserIds = db
    .select({ id: activities.ownerId })
    .from(activities)
    .orderBy(desc(activities.id))
    .limit(RECENT_ACTIVITY_COUNT);
  const newUserIds = db
    .select({ id: users.id })
    .from(users)
    .orderBy(desc(users.id))
    .limit(RECENT_MEMBER_COUNT);
  const hasActivity = inArray(users.id, activeUserIds);
  return db
    .select({ user: users, hasActivity: sql`${hasActivity}`.mapWith(Boolean) })
    .from(users)
    .where(
      and(
        or(hasActivity, inArray(users.id, newUserIds)),
        eq(users.role, 'trader'),
        isNotNull(users.username),
      ),
    )
    .prepare();
});

/** The owners of the latest Following entries, and the newest members. */
export function listRecentlyActiveTraders(db: Database): SuggestionCandidate[] {
  return selectRecentlyActiveTraders(db).all();
}
