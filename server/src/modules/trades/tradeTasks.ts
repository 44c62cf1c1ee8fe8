import type { AppContext } from '../../context.js';

type TradeTaskKind = 'reconcilePayment' | 'sendRefund' | 'sendPayout' | 'syncShipment';

/** A trade's provider calls share one outbox group, so they run one at a time. */
export function enqueueTradeTask(
  context: AppContext,
  kind: TradeTaskKind,
  subject: { id: string; tradeId: string },
): void {
  context.outbox.enqueueTask({ kind, subjectId: subject.id, groupId: subject.tradeId });
}
