import type { AppContext } from '../../context.js';
import { MAX_CACHED_MEMBERS } from '../../db/cacheLimits.js';
import { BoundedMap } from '../../db/cacheStores.js';
import { createCachedQuery } from '../../db/queryCache.js';
import type { MemberSummaryRow, UserRow } from '../../db/schema/users.js';
import { createNotFoundError } from '../../http/ApiError.js';
import { findUserById } from './members.repository.js';
import { isTrusted } from './members.rules.js';
import type { MemberSummary } from './members.schemas.js';

/** The fields of a user that any other member may read. */
export function toMemberSummary(user: MemberSummaryRow): MemberSummary {
  return {
    id: user.id,
    username: user.username,
    avatarUrl: user.avatarUrl,
    trusted: isTrusted(user),
    completedTrades: user.completedTrades,
  };
}

/** Includes deleted accounts, whose anonymised rows remain for trade history. */
export function getUser(context: Pick<AppContext, 'db'>, userId: string): UserRow {
  const user = findUserById(context.db, userId);
  if (!user) {
    throw createNotFoundError('collector');
  }
  return user;
}

const getCachedSummary = createCachedQuery<string, MemberSummary>({
  table: 'users',
  keyColumns: ['id'],
  createStore: () => new BoundedMap(MAX_CACHED_MEMBERS),
  load: (db, userId) => toMemberSummary(getUser({ db }, userId)),
});

export function getMemberSummary(context: AppContext, userId: string): MemberSummary {
  return getCachedSummary(context.db, userId);
}

/** A trader with a profile. Authenticators and deleted accounts give 404. */
export function getActiveTrader(context: AppContext, userId: string): UserRow {
  const user = getUser(context, userId);
  if (user.role !== 'trader' || user.username === null) {
    throw createNotFoundError('collector');
  }
  return user;
}
