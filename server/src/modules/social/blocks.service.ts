import type { AppContext } from '../../context.js';
import { ApiError } from '../../http/ApiError.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import type { MemberSummary } from '../members/members.schemas.js';
import { getActiveTrader, getMemberSummary } from '../members/members.service.js';
import { expireOffersBetween } from '../offers/offerExpiry.service.js';
import { deleteBlock, insertBlock, listBlockRows } from './blocks.repository.js';
import { deleteFollow } from './follows.repository.js';

/** Ends follows and pending offers in both directions. Secured trades keep running. */
export function blockMember(context: AppContext, blockerId: string, userId: string): void {
  const { db, clock } = context;
  const blockedId = getActiveTrader(context, userId).id;
  if (blockerId === blockedId) {
    throw new ApiError(422, 'self_block', 'You can’t block yourself.');
  }
  insertBlock(db, { blockerId, blockedId, createdAt: clock.getTime() });
  deleteFollow(db, blockerId, blockedId);
  deleteFollow(db, blockedId, blockerId);
  expireOffersBetween(context, blockerId, blockedId);
}

export function unblockMember(context: AppContext, blockerId: string, blockedId: string): void {
  deleteBlock(context.db, blockerId, blockedId);
}

export function listBlockedMembers(
  context: AppContext,
  blockerId: string,
  { cursor, limit }: PageQuery,
): Page<MemberSummary> {
  const afterBlockedId = decodeCursor(cursor, idSchema) ?? '';
  return createPage(
    listBlockRows(context.db, blockerId, afterBlockedId, limit + 1),
    limit,
    row => row.blockedId,
    row => getMemberSummary(context, row.blockedId),
  );
}
