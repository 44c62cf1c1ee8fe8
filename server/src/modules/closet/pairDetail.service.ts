import type { AppContext } from '../../context.js';
import type { ClosetItemRow } from '../../db/schema/closet.js';
import { createNotFoundError } from '../../http/ApiError.js';
import { formatTimestamp } from '../../time.js';
import { findLatestFail } from '../inspections/failHistory.service.js';
import { getMemberSummary } from '../members/members.service.js';
import { listPendingOffersForItem } from '../offers/offerExpiry.service.js';
import { getCounterpartyId } from '../offers/offers.rules.js';
import { isBlockedBetween } from '../social/blocks.repository.js';
import { findClosetItem } from './closet.repository.js';
import { toMemberClosetItem } from './closetItems.service.js';
import type { PairDetail } from './pairDetail.schemas.js';

function isVisibleTo({ db }: AppContext, row: ClosetItemRow, viewerId: string): boolean {
  return row.ownerId === viewerId
    ? row.archivedAt === null
    : row.isPublic && !isBlockedBetween(db, viewerId, row.ownerId);
}

function listPairOffers(context: AppContext, row: ClosetItemRow): PairDetail['pendingOffers'] {
  return listPendingOffersForItem(context, row.id).map(offer => ({
    id: offer.id,
    counterparty: getMemberSummary(context, getCounterpartyId(offer, row.ownerId)),
    isReceived: offer.toUserId === row.ownerId,
    expiresAt: formatTimestamp(offer.expiresAt),
  }));
}

export function getPairDetail(context: AppContext, viewerId: string, itemId: string): PairDetail {
  const row = findClosetItem(context.db, itemId);
  if (!row || !isVisibleTo(context, row, viewerId)) {
    throw createNotFoundError('pair');
  }
  const isOwner = row.ownerId === viewerId;
  return {
    ...toMemberClosetItem(context, row, viewerId),
    owner: getMemberSummary(context, row.ownerId),
    pendingOffers: isOwner ? listPairOffers(context, row) : [],
    latestFail: isOwner && row.inspectionHold ? (findLatestFail(context, row.id) ?? null) : null,
  };
}
