import type { AppContext } from '../../context.js';
import type { UserRow } from '../../db/schema/users.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import { toMemberSummary } from '../members/members.service.js';
import { listBlockedUserIds } from './blocks.repository.js';
import { listRecentlyActiveTraders, listTradersByUsernamePrefix } from './collectors.repository.js';
import { isFollowing } from './follows.repository.js';
import { rankSuggestions, SUGGESTION_COUNT } from './social.rules.js';
import type { Collector, MemberSearch } from './social.schemas.js';

export function toCollector(context: AppContext, user: UserRow, viewerId: string): Collector {
  return {
    ...toMemberSummary(user),
    sizeUS: user.sizeUS,
    followerCount: user.followerCount,
    isFollowing: isFollowing(context.db, viewerId, user.id),
  };
}

export function searchMembers(
  context: AppContext,
  viewerId: string,
  { query, cursor, limit }: MemberSearch,
): Page<Collector> {
  const rows = listTradersByUsernamePrefix(context.db, {
    viewerId,
    prefix: query.replace(/^@/, '').toLowerCase(),
    afterUsername: decodeCursor(cursor, idSchema) ?? '',
    limit: limit + 1,
  });
  return createPage(
    rows,
    limit,
    row => row.username?.toLowerCase(),
    row => toCollector(context, row, viewerId),
  );
}

export function listSuggestedCollectors(context: AppContext, viewer: UserRow): Page<Collector> {
  const { db } = context;
  const excludedUserIds = new Set([viewer.id, ...listBlockedUserIds(db, viewer.id)]);
  const candidates = listRecentlyActiveTraders(db).filter(
    ({ user }) => !excludedUserIds.has(user.id) && !isFollowing(db, viewer.id, user.id),
  );
  const items = rankSuggestions(viewer, candidates)
    .slice(0, SUGGESTION_COUNT)
    .map(user => toCollector(context, user, viewer.id));
  return { items, nextCursor: null };
}
