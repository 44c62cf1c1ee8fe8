import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { MAX_ID } from '../../db/ids.js';
import type { OfferRow, OfferSide } from '../../db/schema/offers.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { formatTimestamp } from '../../time.js';
import { getMemberSummary } from '../members/members.service.js';
import { calculateFeeCents } from '../payments/fees.rules.js';
import { countTradesNeedingAction } from '../trades/trades.service.js';
import { getMemberOffer } from './offerAccess.service.js';
import { expireOverdueOffersOfMember } from './offerExpiry.service.js';
import {
  countReceivedOffers,
  listClosedRows,
  listReceivedRows,
  listSentRows,
} from './offerLists.repository.js';
import { loadOfferPairs } from './offerPairs.service.js';
import { EXPIRY_MESSAGES } from './offers.messages.js';
import { listNegotiationRows } from './offers.repository.js';
import {
  ACTIONS_BY_SIDE,
  applyDeadline,
  getCounterpartyId,
  getItemIds,
  getMemberSide,
  isSizeSwap,
  type OfferPairs,
} from './offers.rules.js';
import type { ActionCounts, Offer, OfferDetail, OfferListQuery } from './offers.schemas.js';
import { describeChanges, describeTerms } from './offerTerms.messages.js';

const pendingCursorSchema = z.string();
const closedCursorSchema = z.tuple([z.int(), z.string()]);

function calculateCost(
  context: AppContext,
  row: OfferRow,
  side: OfferSide,
  pairCount: number,
): Offer['viewerCost'] {
  const cashCents = row.cashPayer === side ? row.cashCents : 0;
  const feeCents = calculateFeeCents(context.settings, pairCount);
  return { cashCents, feeCents, totalCents: cashCents + feeCents };
}

export function toOffer(
  context: AppContext,
  row: OfferRow,
  viewerId: string,
  pairs: OfferPairs = loadOfferPairs(context, row.id),
): Offer {
  const viewerSide = getMemberSide(row, viewerId);
  const isPending = row.status === 'pending';
  return {
    id: row.id,
    fromUserId: row.fromUserId,
    toUserId: row.toUserId,
    fromItemIds: getItemIds(pairs.from),
    toItemIds: getItemIds(pairs.to),
    fromItems: pairs.from,
    toItems: pairs.to,
    cashCents: row.cashCents,
    cashPayer: row.cashPayer,
    status: row.status,
    parentOfferId: row.parentOfferId,
    tradeId: row.tradeId,
    createdAt: formatTimestamp(row.createdAt),
    expiresAt: formatTimestamp(row.expiresAt),
    updatedAt: formatTimestamp(row.updatedAt),
    expiryReason: row.expiryReason,
    expiryMessage: row.expiryReason && EXPIRY_MESSAGES[row.expiryReason],
    isSizeSwap: isSizeSwap(pairs.from, pairs.to),
    viewerSide,
    counterparty: getMemberSummary(context, getCounterpartyId(row, viewerId)),
    viewerCost: isPending
      ? calculateCost(context, row, viewerSide, pairs[viewerSide].length)
      : null,
    allowedActions: isPending ? ACTIONS_BY_SIDE[viewerSide] : [],
  };
}

export function getOfferDetail(
  context: AppContext,
  viewerId: string,
  offerId: string,
): OfferDetail {
  const row = getMemberOffer(context, viewerId, offerId);
  const offer = toOffer(context, row, viewerId);
  const now = context.clock.getTime();
  const versions = listNegotiationRows(context.db, row.negotiationId).map(version =>
    version.id === offerId ? offer : toOffer(context, applyDeadline(version, now), viewerId),
  );
  return {
    ...offer,
    versions: versions.map((version, index) => {
      const { id, status, viewerSide, createdAt } = version;
      const previousVersion = versions[index - 1];
      const changes = previousVersion ? describeChanges(previousVersion, version) : [];
      return { id, status, viewerSide, createdAt, summary: describeTerms(version), changes };
    }),
  };
}

function listClosedOffers(
  context: AppContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Page<Offer> {
  const [beforeTime, beforeId] = decodeCursor(cursor, closedCursorSchema) ?? [
    Number.MAX_SAFE_INTEGER,
    MAX_ID,
  ];
  // An overdue offer has left the pending lists, and would be in no list until the expiry job ran.
  expireOverdueOffersOfMember(context, userId);
  const rows = listClosedRows(context.db, { userId, beforeTime, beforeId, limit: limit + 1 });
  return createPage(
    rows,
    limit,
    row => [row.updatedAt, row.id],
    row => toOffer(context, row, userId),
  );
}

export function listOffers(
  context: AppContext,
  userId: string,
  query: OfferListQuery,
): Page<Offer> {
  const { segment, cursor, limit } = query;
  if (segment === 'closed') {
    return listClosedOffers(context, userId, query);
  }
  const listRows = segment === 'sent' ? listSentRows : listReceivedRows;
  const beforeId = decodeCursor(cursor, pendingCursorSchema) ?? MAX_ID;
  const rows = listRows(context.db, {
    userId,
    now: context.clock.getTime(),
    beforeId,
    limit: limit + 1,
  });
  return createPage(
    rows,
    limit,
    row => row.id,
    row => toOffer(context, row, userId),
  );
}

export function getActionCounts(context: AppContext, userId: string): ActionCounts {
  return {
    offerCount: countReceivedOffers(context.db, userId, context.clock.getTime()),
    tradeCount: countTradesNeedingAction(context, userId),
  };
}
