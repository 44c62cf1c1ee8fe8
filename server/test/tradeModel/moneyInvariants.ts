import assert from 'node:assert/strict';
import { findLostSender, isSucceeded, isUnresolved, sumValues } from './snapshot.js';

const getAmount = row => row.amount_cents ?? row.cash_cents + row.fee_cents;
const sumPayouts = (side, kind) =>
  sumValues(
    side.payouts.filter(payout => payout.kind === kind),
    getAmount,
  );

/** A fee stays refunded once the rules have made it refundable, so the model remembers that. */
function getExpectedFeeRefund(side, { refundableFeeKeys }) {
  const isAtFault = ({ hasFailed, is_late, isOverturned }) =>
    (hasFailed || is_late) && !isOverturned;
  const isKept = !side.trade.isAborted || (isAtFault(side) && !isAtFault(side.other));
  const key = side.trade_id + side.user_id;
  if (side.charge && (!isKept || side.charge.succeeded_after_close || findLostSender(side))) {
    refundableFeeKeys.add(key);
  }
  return refundableFeeKeys.has(key) ? side.fee_cents : 0;
}

function checkSideMoney(side, simulation) {
  const { trade, charge } = side;
  const isPayer = side.user_id === trade.primary_payer_id;
  const cashCents = charge && isPayer ? trade.cash_cents : 0;
  assert.equal(charge && getAmount(charge), charge && cashCents + side.fee_cents);
  assert.equal(
    sumValues(side.refunds, refund => refund.cash_cents),
    trade.isAborted ? cashCents : 0,
  );
  assert.equal(
    sumValues(side.refunds, refund => refund.fee_cents),
    getExpectedFeeRefund(side, simulation),
  );
  assert.equal(
    sumPayouts(side, 'cash'),
    trade.status === 'complete' && !isPayer ? trade.cash_cents : 0,
  );

  const sender = findLostSender(side);
  if (sender) {
    const hasValue = pair =>
      sender.isOverturned ||
      !sender.verdicts.some(
        ({ item_id, reason }) => item_id === pair.item_id && reason === 'not_authentic',
      );
    assert.equal(
      sumPayouts(side, 'compensation'),
      sumValues(sender.pairs.filter(hasValue), pair => pair.value_cents),
    );
  }
}

function checkProviderRecords(rows, records, idField) {
  const getReference = row => row.provider_reference_id ?? row.id;
  const paidRecords = records.filter(isSucceeded);
  for (const record of paidRecords) {
    const row = rows.find(candidate => getReference(candidate) === record[idField]);
    assert.ok(
      row && (isSucceeded(row) || isUnresolved(row)),
      `The provider moved money for an unrecorded ${idField}`,
    );
    assert.equal(record.amountCents, getAmount(row));
  }
  for (const row of rows.filter(isSucceeded)) {
    assert.ok(
      paidRecords.some(record => record[idField] === getReference(row)),
      `The provider lacks a recorded ${idField}`,
    );
  }
}

/** Checks each term of the balance against the rules, which is stricter than checking their sum. */
export function checkMoney({ rows, sides }, simulation) {
  sides.forEach(side => checkSideMoney(side, simulation));
  const ledger = simulation.standIns.payments.getLedger();
  checkProviderRecords(rows.payments, ledger.payments, 'paymentId');
  checkProviderRecords(rows.refunds, ledger.refunds, 'refundId');
  checkProviderRecords(rows.payouts, ledger.payouts, 'payoutId');
}

export function checkSingleCharge({ sides }) {
  for (const side of sides) {
    assert.ok(
      side.payments.filter(row => isSucceeded(row) || isUnresolved(row)).length <= 1,
      'Two charges',
    );
    const isCashRefunded = side.refunds.some(refund => refund.cash_cents > 0);
    assert.ok(
      !isCashRefunded || sumPayouts(side.other, 'cash') === 0,
      'Cash is refunded and paid out',
    );
  }
}
