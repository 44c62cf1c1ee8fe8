import assert from 'node:assert/strict';
import { checkMoney, checkSingleCharge } from './moneyInvariants.js';
import { isSucceeded, isUnresolved, sumValues } from './snapshot.js';

const OPEN_EXITS = ['failed', 'cancelled'];
const EXPECTED_TRANSITIONS = {
  awaiting_payment: ['awaiting_shipment', 'cancelled'],
  awaiting_shipment: ['in_transit', 'received', 'authenticating', ...OPEN_EXITS],
  in_transit: ['received', 'authenticating', ...OPEN_EXITS],
  received: ['authenticating', ...OPEN_EXITS],
  authenticating: ['passed', ...OPEN_EXITS],
  passed: ['complete', ...OPEN_EXITS],
  failed: ['refunded'],
};

function checkOneTradePerPair({ rows, sides }) {
  const openItemIds = sides
    .filter(side => side.trade.isOpen)
    .flatMap(side => side.pairs.map(pair => pair.item_id));
  assert.equal(new Set(openItemIds).size, openItemIds.length);
  for (const offer of rows.offers) {
    const tradeIds = rows.trades
      .filter(trade => trade.offer_id === offer.id)
      .map(trade => trade.id);
    assert.equal(tradeIds.join(), offer.status === 'accepted' ? offer.trade_id : '');
  }
}

function checkLocks({ rows, sides }) {
  const isSentOnward = itemId =>
    sides.some(
      side =>
        side.pairs.some(pair => pair.item_id === itemId) &&
        [...side.shipments, ...side.other.shipments].some(
          shipment => shipment.kind === 'onward' && shipment.shipped_at,
        ),
    );
  for (const side of sides) {
    for (const { item_id } of side.pairs) {
      const isLocked = rows.locks.some(
        lock => lock.item_id === item_id && lock.trade_id === side.trade_id,
      );
      // A late parcel cannot hold a pair that another trade has sent onward.
      const isExempt =
        !isLocked && side.trade.isAborted && side.isReceived && isSentOnward(item_id);
      assert.ok(
        isExempt || isLocked === (side.trade.isOpen || side.hasUnsettledParcel),
        `isLocked is ${isLocked}`,
      );
    }
  }
  for (const item of rows.items) {
    const tradeIds = rows.locks.filter(lock => lock.item_id === item.id).map(lock => lock.trade_id);
    assert.ok(
      item.lock_trade_id ? tradeIds.includes(item.lock_trade_id) : tradeIds.length === 0,
      'lock_trade_id is stale',
    );
  }
}

function checkPendingOffers({ rows }) {
  for (const offered of rows.offeredItems) {
    const item = rows.items.find(({ id }) => id === offered.item_id);
    assert.equal(item.owner_id, offered.owner_id);
    assert.equal(item.has_box, offered.has_box);
    assert.equal(item.lock_trade_id ?? item.archived_at ?? item.inspection_hold, null);
  }
}

function checkOnwardDispatch({ sides }) {
  for (const side of sides) {
    for (const shipment of side.shipments.filter(
      ({ kind, shipped_at }) => kind === 'onward' && shipped_at,
    )) {
      assert.equal(shipment.addressee_id, side.other.user_id);
      for (const { hasPassed, charge, shipments } of side.trade.sides) {
        assert.ok(hasPassed && charge, 'A side has not passed and paid');
        assert.ok(
          shipments.every(({ kind }) => kind !== 'return'),
          'The trade also has a return',
        );
      }
    }
  }
}

function checkReturns({ sides }) {
  for (const side of sides.filter(({ trade }) => trade.isAborted)) {
    assert.equal(side.outbounds.map(({ kind }) => kind).join(), side.isReceived ? 'return' : '');
    assert.equal(side.outbounds[0]?.addressee_id ?? side.user_id, side.user_id);
  }
}

function checkCompletion({ rows, sides }, { firstOwnerIds }) {
  const completedSides = sides.filter(side => side.trade.status === 'complete');
  const ownerIds = new Map(firstOwnerIds);
  completedSides.forEach(side =>
    side.pairs.forEach(pair => ownerIds.set(pair.item_id, side.other.user_id)),
  );
  rows.items.forEach(item => assert.equal(item.owner_id, ownerIds.get(item.id)));
  for (const user of rows.users) {
    assert.equal(
      user.completed_trades,
      completedSides.filter(side => side.user_id === user.id).length,
    );
  }
  assert.equal(
    rows.prices.length,
    sumValues(completedSides, side => side.pairs.length),
  );
}

function getExpectedOpenStatus({ sides, primary_payer_id }) {
  const countSides = fact => sides.filter(side => side[fact]).length;
  if (!sides.find(side => side.user_id === primary_payer_id).charge) {
    return 'awaiting_payment';
  }
  if (countSides('isReceived') < 2) {
    return countSides('isShipped') < 2 ? 'awaiting_shipment' : 'in_transit';
  }
  return countSides('hasUnsettledParcel') === 0
    ? 'complete'
    : ['received', 'authenticating', 'passed'][countSides('hasPassed')];
}

/** `refunded` is final even if a later fail or review adds a refund, so the model remembers it. */
function getExpectedStatus(trade, { refundedTradeIds }) {
  if (trade.cancel_reason) {
    return 'cancelled';
  }
  if (trade.sides.some(side => side.hasFailed)) {
    const isResolved = side => side.refunds.every(isSucceeded) && !side.payments.some(isUnresolved);
    if (trade.sides.every(isResolved)) {
      refundedTradeIds.add(trade.id);
    }
    return refundedTradeIds.has(trade.id) ? 'refunded' : 'failed';
  }
  return getExpectedOpenStatus(trade);
}

function checkStatusHistory({ rows, trades }, simulation) {
  for (const trade of trades) {
    const history = rows.statusEvents
      .filter(event => event.trade_id === trade.id)
      .map(event => event.type);
    assert.equal(history[0], 'awaiting_payment');
    history
      .slice(1)
      .forEach((status, index) =>
        assert.ok(
          EXPECTED_TRANSITIONS[history[index]]?.includes(status),
          `${history[index]} to ${status}`,
        ),
      );
    assert.equal(history.at(-1), trade.status);
    assert.equal(trade.status, getExpectedStatus(trade, simulation));
  }
}

function calculateMedian(values) {
  const sorted = values.toSorted((first, second) => first - second);
  const middleIndex = (sorted.length - 1) / 2;
  return Math.round((sorted[Math.floor(middleIndex)] + sorted[Math.ceil(middleIndex)]) / 2);
}

function checkDerivedFigures({ rows, sides }) {
  for (const user of rows.users) {
    const standingFails = sides.filter(
      side => side.user_id === user.id && side.hasFailed && !side.isOverturned,
    );
    assert.equal(user.standing_fail_count, standingFails.length);
  }
  for (const stats of rows.shoeStats) {
    const isOfShoe = row => row.shoe_id === stats.shoe_id;
    const isInSupply = item =>
      !item.archived_at && item.inspection_hold !== 'flagged' && item.willingness <= 2;
    const values = rows.prices
      .filter(isOfShoe)
      .slice(-10)
      .map(price => price.value_cents);
    assert.equal(stats.supply, rows.items.filter(isOfShoe).filter(isInSupply).length);
    assert.equal(stats.demand, rows.wishlistItems.filter(isOfShoe).length);
    assert.equal(stats.median_value_cents, values.length < 3 ? null : calculateMedian(values));
  }
}

function checkUnsettledRows({ rows, sides }) {
  const hasRetry = row => rows.tasks.some(task => task.subject_id === row.id);
  const isQueued = row => rows.queueEntries.some(entry => entry.id.startsWith(row.id));
  assert.ok(rows.payments.filter(isUnresolved).every(hasRetry), 'An unknown charge has no retry');
  for (const transfer of [...rows.refunds, ...rows.payouts].filter(row => !isSucceeded(row))) {
    assert.ok(
      isUnresolved(transfer) ? hasRetry(transfer) : isQueued(transfer),
      `A ${transfer.status} transfer is untracked`,
    );
  }
  for (const side of sides) {
    if (side.trade.isOpen && !(side.charge && side.isShipped)) {
      assert.notEqual(side.trade.deadline_at, null);
    }
    const awaitsOtherSide =
      side.trade.isOpen &&
      side.hasPassed &&
      !(side.other.hasPassed && side.charge && side.other.charge);
    if (side.hasUnsettledParcel && !awaitsOtherSide) {
      assert.ok(isQueued(side.outbounds[0] ?? side.inbound), 'An unsettled parcel is in no queue');
    }
  }
  assert.equal(
    rows.queueEntries.filter(({ kind }) => kind === 'review').length,
    rows.reviews.filter(({ outcome }) => !outcome).length,
  );
}

/** In the order of docs/trade-rules.md. The sequence runner checks replayed requests. */
const INVARIANTS = [
  checkOneTradePerPair,
  checkLocks,
  checkPendingOffers,
  checkMoney,
  checkSingleCharge,
  checkOnwardDispatch,
  checkReturns,
  checkCompletion,
  checkStatusHistory,
  checkDerivedFigures,
  checkUnsettledRows,
];

export function checkInvariants(snapshot, simulation) {
  INVARIANTS.forEach((checkInvariant, index) => {
    try {
      checkInvariant(snapshot, simulation);
    } catch (error) {
      throw new Error(`Invariant ${index + 1} (${checkInvariant.name}): ${error.message}`, {
        cause: error,
      });
    }
  });
}
