import assert from 'node:assert/strict';
import { DAY_MS } from '../../src/time.js';
import { checkInvariants } from './invariants.js';
import {
  changeAddress,
  decideSideReview,
  dispatchFrom,
  passPairs,
  resendTransfer,
  resolveParcel,
} from './requests.js';
import { readSnapshot } from './snapshot.js';

const MAX_ROUND_COUNT = 10;

/** Does what the console asks for. A deadline or a stall entry covers each expected parcel. */
function handleQueueEntry(simulation, side, entry) {
  const subject = [...side.shipments, ...side.refunds, ...side.payouts].find(row =>
    entry.id.startsWith(row.id),
  );
  switch (entry.kind) {
    case 'inspection':
      return passPairs(simulation, side);
    case 'onward_parcel':
    case 'return_parcel':
      return dispatchFrom(simulation, side);
    case 'review':
      return decideSideReview(simulation, side, 'upheld');
    case 'stalled_parcel':
    case 'undeliverable_parcel':
      return resolveParcel(simulation, subject, 'delivered');
    case 'missing_address':
      return changeAddress(simulation, side);
    case 'failed_refund':
    case 'failed_payout':
    case 'compensation':
      return resendTransfer(simulation, subject);
  }
}

function assertSettled(simulation, { rows }) {
  assert.deepEqual(
    [
      ...rows.tasks,
      ...rows.queueEntries,
      ...rows.locks,
      ...rows.sides.filter(side => !side.is_settled),
    ],
    [],
  );
  const { payments, shipping } = simulation.standIns;
  assert.deepEqual(
    payments.getLedger().payments.filter(({ status }) => status === 'authorised'),
    [],
  );
  const isUsed = label =>
    rows.shipments.some(
      shipment => shipment.tracking_number === label.trackingNumber && shipment.shipped_at,
    );
  assert.deepEqual(
    shipping.listLabels().filter(label => !label.isVoided && !isUsed(label)),
    [],
  );
  assert.equal(simulation.labelFiles.size, 0);
}

/** Once the faults stop, deadlines, retries and the console's queues alone must settle everything. */
export async function checkFinalSettlement(simulation) {
  simulation.standIns.faults.clearFaults();
  await simulation.runRequest(() => simulation.releaseResponses());
  simulation.standIns.payments.settlePendingTransfers('succeeded');
  let snapshot;
  for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
    await simulation.advanceClock(15 * DAY_MS);
    snapshot = readSnapshot(simulation.db);
    checkInvariants(snapshot, simulation);
    if (snapshot.sides.every(side => side.is_settled)) {
      break;
    }
    for (const entry of snapshot.rows.queueEntries) {
      const side = snapshot.sides.find(
        ({ trade_id, user_id }) => trade_id === entry.trade_id && user_id === entry.user_id,
      );
      await simulation.runRequest(() => handleQueueEntry(simulation, side, entry));
    }
  }
  assertSettled(simulation, snapshot);
}
