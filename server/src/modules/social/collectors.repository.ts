import { and, eq, gte, lt, ne, notExists, or, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { blocks } from '../../db/schema/social.js';
import { users, type UserRow } from '../../db/schema/users.js';

/** Sorts after every character that a username can contain. */
const MAX_USERNAME_CHARACTER = '~';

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
