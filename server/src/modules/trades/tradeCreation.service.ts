import type { AppContext } from '../../context.js';
import { createId } from '../../db/ids.js';
import type { TradeRow } from '../../db/schema/trades.js';
import { retainMedia } from '../media/media.service.js';
import { isSizeSwap } from '../offers/offers.rules.js';
import type { PairSnapshot } from '../offers/pairSnapshot.schemas.js';
import { calculateFeeCents } from '../payments/fees.rules.js';
import { insertItemLock } from './itemLocks.repository.js';
import { settleTrade } from './settlement.service.js';
import { createTradeCode } from './tradeCode.rules.js';
import { recordStatusEvent } from './tradeEvents.service.js';
import {
  findTradeIdByCode,
  insertTrade,
  insertTradePair,
  insertTradeSide,
} from './trades.repository.js';
import { getPaymentDeadline } from './tradeStatus.rules.js';
import type { PairsPreview } from './tradeSummary.schemas.js';

interface NewTradeSide {
  userId: string;
  /** With their estimates at acceptance. */
  pairs: PairSnapshot[];
}

interface NewTrade {
  offerId: string;
  accepterId: string;
  cashCents: number;
  cashPayerId: string | null;
  sides: [NewTradeSide, NewTradeSide];
}

function createUnusedCode(context: AppContext): string {
  const code = createTradeCode();
  return findTradeIdByCode(context.db, code) ? createUnusedCode(context) : code;
}

function createPairsPreview(pairs: PairSnapshot[]): PairsPreview {
  const [firstPair] = pairs;
  if (!firstPair) {
    throw new Error('A trade side needs at least one pair');
  }
  const { shoe, sizeUS, coverUrl } = firstPair;
  return {
    pairCount: pairs.length,
    shoeId: shoe.id,
    shoeName: shoe.name,
    sizeUS,
    sizeCategory: shoe.sizeCategory,
    coverUrl,
  };
}

function createSide(
  context: AppContext,
  tradeId: string,
  { userId, pairs }: NewTradeSide,
  sideIndex: number,
): void {
  const { db, settings } = context;
  insertTradeSide(db, {
    tradeId,
    userId,
    sideIndex,
    feeCents: calculateFeeCents(settings, pairs.length),
    pairsPreview: createPairsPreview(pairs),
    statusPill: { label: 'Agreed', tone: 'neutral' },
  });
  pairs.forEach((snapshot, pairIndex) => {
    const { itemId, shoe, sizeUS } = snapshot;
    insertTradePair(db, { tradeId, userId, itemId, pairIndex, shoeId: shoe.id, sizeUS, snapshot });
    insertItemLock(db, { tradeId, itemId });
    retainMedia(context, snapshot.photoUrls);
  });
}

/**
 * Freezes the fees and estimates, locks the pairs and notifies both traders. Call inside the
 * transaction that validates and accepts the offer. Returns the trade's id.
 */
export function createTrade(context: AppContext, newTrade: NewTrade): string {
  const now = context.clock.getTime();
  const trade: TradeRow = {
    id: createId(),
    code: createUnusedCode(context),
    offerId: newTrade.offerId,
    status: 'awaiting_payment',
    cancelReason: null,
    isSizeSwap: isSizeSwap(newTrade.sides[0].pairs, newTrade.sides[1].pairs),
    cashCents: newTrade.cashCents,
    primaryPayerId: newTrade.cashPayerId ?? newTrade.accepterId,
    deadlineAt: getPaymentDeadline(now),
    createdAt: now,
    updatedAt: now,
  };
  insertTrade(context.db, trade);
  newTrade.sides.forEach((side, sideIndex) => createSide(context, trade.id, side, sideIndex));
  recordStatusEvent(context, trade);
  settleTrade(context, trade.id);
  return trade.id;
}
