import { memoisePerDatabase } from '../../src/db/database.js';

const ABORTED_STATUSES = ['failed', 'refunded', 'cancelled'];
const SIDE_TABLES = ['pairs', 'verdicts', 'reviews', 'payments', 'refunds', 'payouts', 'shipments'];

// Raw SQL, so that the checks share no code with the rules that they check.
const QUERIES = {
  users: "SELECT id, completed_trades, standing_fail_count FROM users WHERE role = 'trader'",
  items:
    'SELECT id, owner_id, shoe_id, has_box, willingness, inspection_hold, lock_trade_id, archived_at FROM closet_items',
  offers: 'SELECT id, status, from_user_id, to_user_id, trade_id FROM offers',
  offeredItems: `SELECT item_id, snapshot ->> 'hasBox' AS has_box, iif(side = 'from', from_user_id, to_user_id) AS owner_id
    FROM offer_items JOIN offers ON offers.id = offer_id WHERE status = 'pending'`,
  trades:
    'SELECT id, offer_id, status, cancel_reason, cash_cents, primary_payer_id, deadline_at FROM trades',
  sides: 'SELECT trade_id, user_id, fee_cents, is_late, is_settled FROM trade_sides',
  pairs:
    "SELECT trade_id, user_id, item_id, snapshot ->> 'estimatedValueCents' AS value_cents FROM trade_pairs",
  verdicts: 'SELECT trade_id, user_id, item_id, result, reason FROM verdicts',
  reviews: 'SELECT trade_id, user_id, outcome FROM reviews',
  payments:
    'SELECT id, trade_id, user_id, status, cash_cents, fee_cents, succeeded_after_close FROM payments',
  refunds: 'SELECT * FROM refunds',
  payouts: 'SELECT * FROM payouts',
  shipments:
    "SELECT id, trade_id, user_id, kind, status, tracking_number, shipped_at, address ->> 'name' AS addressee_id FROM shipments",
  locks: 'SELECT * FROM item_locks',
  statusEvents: 'SELECT trade_id, type FROM trade_events WHERE user_id IS NULL',
  rowCounts: 'SELECT (SELECT count(*) FROM trade_events), (SELECT count(*) FROM notifications)',
  queueEntries: 'SELECT id, trade_id, user_id, kind FROM queue_entries',
  tasks: 'SELECT subject_id FROM outbox_tasks WHERE group_id IN (SELECT id FROM trades)',
  prices: 'SELECT trade_id, shoe_id, value_cents FROM price_history ORDER BY id',
  wishlistItems: 'SELECT shoe_id FROM wishlist_items',
  shoeStats:
    'SELECT shoe_id, supply, shoe_stats.demand, median_value_cents FROM shoe_stats JOIN shoe_size_stats USING (shoe_id)',
};

const getStatements = memoisePerDatabase(db =>
  Object.entries(QUERIES).map(([name, query]) => [name, db.$client.prepare(query)]),
);

export const sumValues = (rows, getValue) => rows.reduce((total, row) => total + getValue(row), 0);
export const isSucceeded = row => row.status === 'succeeded';
export const isUnresolved = row => row.status === 'unknown' || row.status === 'pending';

function deriveSideFacts({ pairs, verdicts, reviews, payments, shipments }) {
  const inbound = shipments.find(({ kind }) => kind === 'inbound');
  const outbounds = shipments.filter(
    ({ kind, status }) => kind !== 'inbound' && status !== 'voided' && status !== 'replaced',
  );
  const hasFailed = verdicts.some(({ result }) => result === 'fail');
  const isShipped = Boolean(inbound?.shipped_at);
  const hasEnded =
    inbound?.status === 'lost' || ['delivered', 'lost'].includes(outbounds[0]?.status);
  return {
    inbound,
    outbounds,
    charge: payments.find(({ status }) => status === 'succeeded'),
    isShipped,
    isReceived: inbound?.status === 'received',
    hasUnsettledParcel: isShipped && !hasEnded,
    hasFailed,
    hasPassed: !hasFailed && verdicts.length === pairs.length,
    isOverturned: reviews[0]?.outcome === 'overturned',
  };
}

/** The database's rows, and the same rows linked into trades and sides. */
export function readSnapshot(db) {
  const rows = Object.fromEntries(
    getStatements(db).map(([name, statement]) => [name, statement.all()]),
  );
  const trades = rows.trades.map(row => {
    const isAborted = ABORTED_STATUSES.includes(row.status);
    const trade = { ...row, isAborted, isOpen: !isAborted && row.status !== 'complete' };
    trade.sides = rows.sides
      .filter(side => side.trade_id === row.id)
      .map(sideRow => {
        const side = { ...sideRow, trade };
        for (const name of SIDE_TABLES) {
          side[name] = rows[name].filter(
            child => child.trade_id === row.id && child.user_id === side.user_id,
          );
        }
        return Object.assign(side, deriveSideFacts(side));
      });
    trade.sides.forEach((side, index) => (side.other = trade.sides[1 - index]));
    return trade;
  });
  return { rows, trades, sides: trades.flatMap(trade => trade.sides) };
}

/** The side whose lost pairs `side` should have received, or got back. */
export function findLostSender(side) {
  const hasLost = (sender, isOnward) =>
    sender.shipments.some(
      ({ kind, status }) => status === 'lost' && (kind === 'onward') === isOnward,
    );
  if (hasLost(side, false)) {
    return side;
  }
  return hasLost(side.other, true) ? side.other : undefined;
}
