import { eq, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { reviews, verdicts } from '../../db/schema/inspections.js';
import { payments, payouts, refunds } from '../../db/schema/payments.js';
import { shipments } from '../../db/schema/shipments.js';
import { tradePairs, trades, tradeSides, type SideKey } from '../../db/schema/trades.js';
import { users } from '../../db/schema/users.js';
import type { SideState, TradeState } from './tradeState.rules.js';

const id = sql.placeholder('id');

const getStatements = memoisePerDatabase(db => ({
  trade: db.select().from(trades).where(eq(trades.id, id)).prepare(),
  sides: db
    .select({ side: tradeSides, user: users })
    .from(tradeSides)
    .innerJoin(users, eq(users.id, tradeSides.userId))
    .where(eq(tradeSides.tradeId, id))
    .orderBy(tradeSides.sideIndex)
    .prepare(),
  pairs: db
    .select()
    .from(tradePairs)
    .where(eq(tradePairs.tradeId, id))
    .orderBy(tradePairs.pairIndex)
    .prepare(),
  verdicts: db
    .select()
    .from(verdicts)
    .where(eq(verdicts.tradeId, id))
    .orderBy(verdicts.id)
    .prepare(),
  reviews: db.select().from(reviews).where(eq(reviews.tradeId, id)).prepare(),
  payments: db
    .select()
    .from(payments)
    .where(eq(payments.tradeId, id))
    .orderBy(payments.id)
    .prepare(),
  refunds: db.select().from(refunds).where(eq(refunds.tradeId, id)).orderBy(refunds.id).prepare(),
  payouts: db.select().from(payouts).where(eq(payouts.tradeId, id)).orderBy(payouts.id).prepare(),
  shipments: db
    .select()
    .from(shipments)
    .where(eq(shipments.tradeId, id))
    .orderBy(shipments.id)
    .prepare(),
}));

export function findTradeState(db: Database, tradeId: string): TradeState | undefined {
  const statements = getStatements(db);
  const parameters = { id: tradeId };
  const trade = statements.trade.get(parameters);
  const pairRows = statements.pairs.all(parameters);
  const verdictRows = statements.verdicts.all(parameters);
  const reviewRows = statements.reviews.all(parameters);
  const paymentRows = statements.payments.all(parameters);
  const refundRows = statements.refunds.all(parameters);
  const payoutRows = statements.payouts.all(parameters);
  const shipmentRows = statements.shipments.all(parameters);
  const [first, second] = statements.sides.all(parameters).map(({ side, user }): SideState => {
    const belongsToSide = (row: SideKey): boolean => row.userId === side.userId;
    return {
      ...side,
      user,
      pairs: pairRows.filter(belongsToSide),
      verdicts: verdictRows.filter(belongsToSide),
      review: reviewRows.find(belongsToSide),
      payments: paymentRows.filter(belongsToSide),
      refunds: refundRows.filter(belongsToSide),
      payouts: payoutRows.filter(belongsToSide),
      shipments: shipmentRows.filter(belongsToSide),
    };
  });
  return trade && first && second && { trade, sides: [first, second] };
}
