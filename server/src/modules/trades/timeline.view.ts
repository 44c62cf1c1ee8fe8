import type { ShipmentRow } from '../../db/schema/shipments.js';
import type { TradeEventRow } from '../../db/schema/trades.js';
import { formatTimestamp } from '../../time.js';
import { getAuthResult, hasFailed, hasPassed, listFails } from '../inspections/verdicts.rules.js';
import { findPayment } from '../payments/payments.rules.js';
import {
  findInbound,
  findOutboundTo,
  getReceivedTime,
  isShipped,
} from '../shipments/shipments.rules.js';
import type { TimelineStep } from './trades.schemas.js';
import { isAborted, type SideState, type TradeState } from './tradeState.rules.js';

function createStep(label: string, at: number | null = null): TimelineStep {
  return { label, state: at === null ? 'upcoming' : 'done', at: formatTimestamp(at) };
}

function createFailedStep(label: string, at: number): TimelineStep {
  return { ...createStep(label, at), state: 'failed' };
}

/** The last step reached is current while it succeeded and a later one remains. */
function markCurrentStep(steps: TimelineStep[]): TimelineStep[] {
  const currentIndex = steps.findIndex(step => step.state === 'upcoming') - 1;
  return steps.map((step, index) =>
    index === currentIndex && step.state === 'done' ? { ...step, state: 'current' } : step,
  );
}

function createShippingStep(side: SideState): TimelineStep {
  return createStep('Shipped to our centre', findInbound(side)?.shippedAt);
}

function createArrivalStep(side: SideState): TimelineStep {
  const inbound = findInbound(side);
  return inbound?.status === 'lost'
    ? createFailedStep('Lost by the carrier', inbound.lastEventAt)
    : createStep('Arrived at our centre', getReceivedTime(side));
}

function createInspectionStep(side: SideState): TimelineStep {
  const [fail] = listFails(side);
  return fail
    ? createFailedStep('Did not pass inspection', fail.createdAt)
    : createStep('Passed inspection', hasPassed(side) ? side.verdicts.at(-1)?.createdAt : null);
}

function createDeliveryStep(label: string, shipment: ShipmentRow | undefined): TimelineStep {
  switch (shipment?.status) {
    case 'delivered':
      return createStep(label, shipment.lastEventAt);
    case 'undeliverable':
      return createFailedStep('Couldn’t be delivered', shipment.lastEventAt);
    case 'lost':
      return createFailedStep('Lost by the carrier', shipment.lastEventAt);
    default:
      return createStep(label);
  }
}

/** The side's own fail is already its inspection step. */
function listAbortSteps(side: SideState, events: TradeEventRow[]): TimelineStep[] {
  return events.flatMap(({ type, at }) => {
    if (type === 'cancelled') {
      return createFailedStep('Trade cancelled', at);
    }
    return type === 'failed' && !hasFailed(side)
      ? createFailedStep('The other side did not pass', at)
      : [];
  });
}

export function createTimeline(
  state: TradeState,
  side: SideState,
  events: TradeEventRow[],
): TimelineStep[] {
  const inboundSteps = [
    createStep('Trade agreed', state.trade.createdAt),
    createStep('Paid', findPayment(side, 'succeeded')?.succeededAt),
    createShippingStep(side),
    createArrivalStep(side),
    createInspectionStep(side),
  ];
  if (isAborted(state.trade)) {
    return [...inboundSteps, ...listAbortSteps(side, events)]
      .filter((step): step is TimelineStep & { at: string } => step.at !== null)
      .sort((first, second) => first.at.localeCompare(second.at));
  }
  const outbound = findOutboundTo(state, side);
  return markCurrentStep([
    ...inboundSteps,
    createStep('Shipped to you', outbound?.shippedAt),
    createDeliveryStep('Delivered', outbound),
  ]);
}

/** Null unless the side's parcel is going back, or will once it reaches the centre. */
export function createReturnTimeline(state: TradeState, side: SideState): TimelineStep[] | null {
  if (!isAborted(state.trade) || !isShipped(side) || findInbound(side)?.status === 'lost') {
    return null;
  }
  const outbound = findOutboundTo(state, side);
  const outboundSteps = [
    createStep('Shipped back to you', outbound?.shippedAt),
    createDeliveryStep('Back in your Closet', outbound),
  ];
  if (!outbound) {
    return markCurrentStep([createShippingStep(side), createArrivalStep(side), ...outboundSteps]);
  }
  return [
    getAuthResult(side) === 'pending' ? createArrivalStep(side) : createInspectionStep(side),
    ...markCurrentStep(outboundSteps),
  ];
}
